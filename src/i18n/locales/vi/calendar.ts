import type { TranslationWithoutPlurals } from '../../translation';
import type english from '../en/calendar';

export default {
  view: 'Kiểu xem',
  day: 'Ngày',
  week: 'Tuần',
  previous: {
    day: 'Ngày trước',
    week: 'Tuần trước',
  },
  next: {
    day: 'Ngày sau',
    week: 'Tuần sau',
  },
  jump: 'Chọn ngày',
  closed: 'Nghỉ',
  off: 'Nghỉ',
  closedDay: 'Ngày này tiệm nghỉ',
  editHours: 'Đổi giờ mở cửa',
  bookings_other: '{{count}} lịch hẹn',
  slots_other: '{{count}} khung trống {{duration}}',
  full: 'Hết khung trống {{duration}}',
  freeFor: 'Trống {{duration}}',
  bookAt: 'Đặt lịch {{time}}',
  elapsed: '{{time}}, đã qua',
  fillGap: 'Lấp giờ trống',
  share: 'Chia sẻ giờ trống',
  nothingToShare: {
    day: 'Ngày này không còn giờ trống.',
    week: 'Tuần này không còn giờ trống.',
  },
  poster: 'Story giờ trống',
  posterHint: 'Ảnh giờ trống trong tuần để đăng mạng',
} satisfies TranslationWithoutPlurals<typeof english>;
