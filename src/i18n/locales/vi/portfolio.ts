import type { TranslationWithoutPlurals } from '../../translation';
import type english from '../en/portfolio';

export default {
  title: 'Bộ sưu tập',
  section: 'Ảnh',
  add: 'Thêm ảnh',
  addAfter: 'Thêm ảnh sau khi làm',
  showAll: 'Tất cả ảnh ({{total}})',
  everyone: 'Tất cả',
  byClient: 'Theo khách',
  pair: 'Trước và sau',
  sides: {
    before: 'Trước',
    after: 'Sau',
  },
  previous: 'Ảnh trước đó',
  next: 'Ảnh tiếp theo',
  empty: {
    title: 'Khoe tay nghề của bạn',
    client: 'Chưa có ảnh của {{name}}',
    message: 'Lưu ảnh trước và sau của mỗi bộ móng, rồi tạo ảnh để đăng ngay.',
  },
  form: {
    edit: 'Sửa ảnh',
    beforePhoto: 'Ảnh trước khi làm',
    afterPhoto: 'Ảnh sau khi làm',
    replace: 'Đổi ảnh',
    swap: 'Đổi chỗ trước và sau',
    client: 'Khách',
    noClient: 'Bỏ chọn khách',
    caption: 'Chú thích',
    captionExample: 'French trắng sữa, nhũ vàng',
    noPhoto: 'Hãy thêm ảnh trước hoặc sau khi làm.',
    saved: 'Đã lưu vào bộ sưu tập',
  },
  delete: {
    pair: 'Xóa cả hai ảnh?',
    single: 'Xóa ảnh này?',
    done: 'Đã xóa khỏi bộ sưu tập',
  },
  doNotPost: {
    label: 'Không đăng ảnh',
    warning: '{{name}} đã dặn không đăng những ảnh này.',
    confirm: 'Vẫn chia sẻ',
  },
} satisfies TranslationWithoutPlurals<typeof english>;
