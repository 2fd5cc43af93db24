import type { TranslationWithoutPlurals } from '../../translation';
import type english from '../en/posters';

export default {
  preview: 'Xem trước',
  doNotPost: 'Khách này đã dặn không đăng ảnh.',
  line: 'Chữ trên ảnh',
  salonName: 'Tên tiệm',
  salonNameHint: 'Tên này hiện trên mọi ảnh. Bạn có thể đổi trong Cài đặt.',
  palettes: {
    cream: 'Kem',
    blush: 'Hồng phấn',
    sage: 'Xanh nhạt',
    navy: 'Xanh than',
  },
  card: {
    title: 'Tạo ảnh đăng',
    freshSet: 'Bộ móng mới',
    layout: 'Bố cục',
    layouts: {
      arch: 'Vòm',
      split: 'Cổ điển',
      inset: 'Cận cảnh',
    },
    noName: 'Tên khách chỉ hiện khi bạn tự thêm vào.',
  },
  story: {
    title: 'Story giờ trống',
    week: 'Tuần',
    weeks: {
      this: 'Tuần này',
      next: 'Tuần sau',
    },
    headlines: {
      this: 'Giờ trống tuần này',
      next: 'Giờ trống tuần sau',
    },
    invitation: 'Nhắn tin để đặt lịch nhé',
    backdrop: 'Ảnh nền',
    drawing: 'Hình vẽ bàn tay',
    noWork: 'Ảnh trong bộ sưu tập sẽ hiện ở đây.',
    full: 'Tuần đó không còn giờ trống.',
  },
} satisfies TranslationWithoutPlurals<typeof english>;
