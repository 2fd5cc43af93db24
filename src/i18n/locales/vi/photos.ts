import type { TranslationWithoutPlurals } from '../../translation';
import type english from '../en/photos';

export default {
  add: 'Thêm ảnh',
  camera: 'Chụp ảnh',
  library: 'Chọn từ thư viện',
  noLocation: 'Ảnh được lưu không kèm vị trí.',
  openSettings: 'Mở Cài đặt',
  cameraDenied: {
    title: 'Chưa có quyền dùng máy ảnh',
    message: 'Hãy cho phép Topcoat dùng máy ảnh trong Cài đặt, hoặc tiếp tục mà không có ảnh.',
  },
  libraryDenied: {
    title: 'Chưa có quyền xem ảnh',
    message: 'Hãy cho phép Topcoat xem ảnh trong Cài đặt, hoặc tiếp tục mà không có ảnh.',
  },
  noCamera: {
    title: 'Không tìm thấy ứng dụng máy ảnh',
    message: 'Hãy chọn ảnh từ thư viện.',
  },
  unreadable: {
    title: 'Tệp này không phải là ảnh',
    message: 'Tệp có thể bị hỏng hoặc thuộc loại khác. Hãy chọn ảnh khác.',
  },
  recovered: {
    portfolio: 'Ảnh bạn vừa chụp đã có trong bộ sưu tập.',
    client: 'Ảnh bạn vừa chụp đã có trong hồ sơ khách.',
  },
  view: 'Xem',
  missing: 'Tệp ảnh này không còn trên điện thoại.',
} satisfies TranslationWithoutPlurals<typeof english>;
