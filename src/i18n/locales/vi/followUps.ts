import type { TranslationWithoutPlurals } from '../../translation';
import type english from '../en/followUps';

export default {
  title: 'Chăm sóc khách',
  groups: {
    overdue: {
      chip: 'Lâu chưa đến',
      title: 'Khách lâu chưa đến',
      nobody: 'Không có khách nào lâu chưa đến.',
    },
    birthdays: {
      chip: 'Sinh nhật',
      title: 'Sinh nhật sắp tới',
      nobody: 'Không có sinh nhật nào trong {{days}} ngày tới.',
    },
    tomorrow: {
      chip: 'Ngày mai',
      title: 'Nhắc lịch ngày mai',
      nobody: 'Ngày mai chưa có lịch hẹn.',
    },
  },
  empty: {
    title: 'Đã xong hết rồi',
    message: 'Khách lâu chưa đến, sinh nhật và lịch hẹn ngày mai sẽ hiện ở đây để bạn nhắn tin.',
  },
  daysOverdue_other: 'Trễ {{count}} ngày',
  inDays_other: 'Còn {{count}} ngày',
  messagedToday: 'Đã nhắn hôm nay',
  messagedAgo_other: 'Đã nhắn {{count}} ngày trước',
  remind: 'Nhắc',
  remindName: 'Nhắc {{name}}',
  reminded: 'Đã nhắc',
  sendBy: 'Cách gửi lời nhắc',
  notification: {
    title: 'Khách cần chăm sóc hôm nay',
    overdue_other: '{{count}} khách lâu chưa đến',
    birthdays_other: 'Sinh nhật hôm nay: {{names}}',
  },
  permission: {
    undecided: {
      title: 'Nhận lời nhắc mỗi ngày',
      message: 'Khách lâu chưa đến và sinh nhật, lúc {{time}}.',
      action: 'Bật thông báo',
    },
    denied: {
      title: 'Thông báo đang tắt',
      message: 'Hãy cho phép để nhận lời nhắc lúc {{time}}.',
      action: 'Mở Cài đặt',
    },
  },
  reminder: {
    title: 'Lời nhắc hằng ngày',
    time: 'Giờ nhắc',
    on: 'Thông báo đang bật',
    preview: 'Nội dung hôm nay',
    quiet: 'Hôm nay không có khách lâu chưa đến hay sinh nhật nào.',
    explanation:
      'Ngày nào không có khách lâu chưa đến hay sinh nhật thì sẽ không nhắc. Mỗi lần bạn mở Topcoat, lời nhắc được đặt trước {{days}} ngày.',
  },
  owed: 'Còn nợ',
  channels: {
    sms: 'SMS',
    share: 'Chia sẻ',
    copy: 'Sao chép',
  },
} satisfies TranslationWithoutPlurals<typeof english>;
