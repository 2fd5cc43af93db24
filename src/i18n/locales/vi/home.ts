import type { TranslationWithoutPlurals } from '../../translation';
import type english from '../en/home';

export default {
  greeting: {
    morning: 'Chào buổi sáng',
    afternoon: 'Chào buổi chiều',
    evening: 'Chào buổi tối',
  },
  income: 'Doanh thu hôm nay',
  toCome: 'Sắp thu {{amount}}',
  finished: 'Đã xong lịch hôm nay',
  progress: 'Xong {{done}}/{{total}}',
  next: {
    title: 'Khách tiếp theo',
    now: 'Đang làm',
    in: 'còn {{duration}}',
    until: 'đến {{time}}',
    checkOut: 'Thanh toán',
  },
  overdue: {
    title: 'Khách lâu chưa đến',
    some: 'Mời khách quay lại',
  },
  birthdays: {
    title: 'Sinh nhật hôm nay',
    next: 'Sắp tới: {{date}}',
    none: 'Sắp tới chưa có',
  },
  toRemind_other: 'Nhắc lịch ngày mai cho {{count}} khách',
  needsCheckout: {
    title: 'Chưa thanh toán',
    caption: 'Lịch hẹn đã qua nhưng chưa tính vào doanh thu',
    more: 'Xem thêm',
  },
  bookings: {
    title: 'Lịch hẹn hôm nay',
    none: 'Hôm nay chưa có lịch hẹn',
    add: 'Lịch hẹn mới',
  },
  shortcuts: {
    title: 'Lối tắt',
    portfolio: 'Bộ sưu tập',
    expenses: 'Chi phí',
    supplies: 'Gợi ý vật tư',
  },
} satisfies TranslationWithoutPlurals<typeof english>;
