import type { TranslationWithoutPlurals } from '../../translation';
import type english from '../en/gaps';

export default {
  title: 'Lấp giờ trống',
  nobody: 'Chưa có khách phù hợp',
  howChosen:
    'Khách sẽ hiện ở đây khi đã đến hạn, chưa có lịch hẹn và dịch vụ quen thuộc vừa với giờ này.',
  over: 'Giờ này đã qua rồi.',
  dueOn: 'Đến hạn {{date}}',
  usualDay: 'Thường đến {{weekday}}',
  usualTime: 'Thường khoảng {{time}}',
  book: 'Đặt lịch',
  bookName: 'Đặt lịch cho {{name}}',
  bookAnyone: 'Đặt cho khách khác',
  rhythm: {
    title_other: 'Thường quay lại sau {{count}} ngày',
    current_other: 'Chu kỳ quay lại đang đặt là {{count}} ngày.',
    adopt_other: 'Dùng {{count}} ngày',
    adopted_other: 'Chu kỳ quay lại giờ là {{count}} ngày',
  },
} satisfies TranslationWithoutPlurals<typeof english>;
