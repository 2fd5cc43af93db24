import type { TranslationWithoutPlurals } from '../../translation';
import type english from '../en/about';

export default {
  version: 'Phiên bản {{version}}',
  privacy: 'Quyền riêng tư',
  licences: 'Giấy phép mã nguồn mở',
  device: {
    title: 'Dữ liệu nằm trên điện thoại này',
    detail:
      'Topcoat không cần tài khoản, không quảng cáo. Bản sao lưu của chính điện thoại có thể chứa dữ liệu này.',
  },
  backups: {
    title: 'Bản sao lưu chỉ đến nơi bạn gửi',
    detail:
      'Bản sao lưu chứa khách và ảnh, không có mật khẩu. Sao lưu qua Kakao giữ mã người dùng Kakao và ba bản gần nhất trên máy chủ của chúng tôi cho đến khi bạn xóa tài khoản đám mây.',
  },
  analytics: {
    title: 'Thống kê chỉ được gửi khi bạn bật',
    detail:
      'Chỉ đếm lượt mở màn hình, thanh toán, sao lưu và lỗi, không cho biết bạn là ai, lưu trong 90 ngày.',
  },
  photos: {
    title: 'Ảnh không kèm vị trí',
    detail: 'Vị trí bị xóa ngay khi thêm ảnh, nên bài đăng không làm lộ địa chỉ của bạn.',
  },
} satisfies TranslationWithoutPlurals<typeof english>;
