import type { TranslationWithoutPlurals } from '../../translation';
import type english from '../en/settings';

export default {
  language: 'Ngôn ngữ',
  currency: {
    title: 'Tiền tệ',
  },
  hours: {
    title: 'Giờ mở cửa',
    open: 'Mở',
    closed: 'Nghỉ',
    from: 'Mở cửa',
    to: 'Đóng cửa',
    limit: 'Chọn giờ trong khoảng {{range}}.',
    clamped: 'Được lưu thành {{time}}',
    backwards: 'Giờ mở cửa phải trước giờ đóng cửa.',
    copy: 'Áp dụng cho mọi ngày',
  },
} satisfies TranslationWithoutPlurals<typeof english>;
