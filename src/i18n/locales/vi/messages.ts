import type { TranslationWithoutPlurals } from '../../translation';
import type english from '../en/messages';

export default {
  to: 'Nhắn tin cho {{name}}',
  action: 'Nhắn tin',
  text: 'Nội dung',
  toPhone: 'SMS sẽ gửi đến {{phone}}.',
  noPhone: 'Chưa lưu số điện thoại. Hãy chia sẻ qua ứng dụng nhắn tin hoặc sao chép.',
  noSms: 'Máy này không gửi được SMS. Hãy dùng Chia sẻ hoặc Sao chép.',
  copied: 'Đã sao chép. Hãy dán vào cuộc trò chuyện.',
  blank: 'Không có lịch hẹn để điền vào {{placeholder}}. Hãy tự nhập hoặc xóa đi.',
  anyService: 'làm móng',
  send: {
    sms: 'Gửi SMS',
    share: 'Chia sẻ',
    copy: 'Sao chép',
  },
  kinds: {
    revisit: 'Mời quay lại',
    birthday: 'Sinh nhật',
    general: 'Hỏi thăm',
    confirmation: 'Xác nhận lịch',
    reminder: 'Nhắc lịch',
    thanks: 'Cảm ơn',
    opening: 'Giờ trống',
  },
  stock: {
    revisit:
      'Chào {name}! Đã đến lúc làm lại bộ móng rồi đó. Bạn rảnh ngày nào thì nhắn để tiệm giữ chỗ nhé.',
    birthday:
      'Chúc mừng sinh nhật {name}! Chúc bạn tuổi mới thật vui và luôn xinh đẹp. Ghé tiệm làm bộ móng mới nhé.',
    general: 'Chào {name}! Dạo này bạn khỏe không? Khi nào cần đặt lịch cứ nhắn cho tiệm nhé.',
    confirmation:
      'Chào {name}! Tiệm đã xác nhận lịch {service} của bạn lúc {time}, {date}. Hẹn gặp bạn nhé!',
    reminder:
      'Chào {name}! Tiệm nhắc bạn lịch {service} lúc {time}, {date}. Nếu có thay đổi, bạn báo trước giúp tiệm nhé.',
    thanks:
      'Cảm ơn {name} đã ghé tiệm! Hẹn gặp lại bạn nhé.\nSố dư trả trước: {balance}\nĐiểm tích lũy: {stamps}',
    opening:
      'Chào {name}! Tiệm đang trống lịch lúc {time}, {date}, vừa đủ cho {service}. Bạn có muốn giữ chỗ không?',
  },
  templates: {
    title: 'Mẫu tin nhắn',
    add: 'Thêm mẫu',
    edited: 'Đã sửa',
    name: 'Tên mẫu',
    insert: 'Chèn {{what}}',
    insertHint: 'Chạm để chèn thông tin tự điền cho từng khách.',
    unknown: 'Không điền được {{placeholder}}. Hãy xóa đi hoặc dùng các nút bên dưới.',
    preview: 'Xem trước',
    sampleName: 'Linh',
    reset: 'Dùng lại mẫu gốc',
    wasReset: 'Đã khôi phục mẫu gốc',
    deleted: 'Đã xóa mẫu',
  },
  language: {
    title: 'Ngôn ngữ tin nhắn',
    same: 'Giống ứng dụng',
    hint: 'Mẫu tin, ngày và số tiền sẽ dùng ngôn ngữ này. Nội dung bạn đã sửa vẫn giữ nguyên.',
  },
  placeholders: {
    name: 'Tên',
    date: 'Ngày',
    time: 'Giờ',
    service: 'Dịch vụ',
    balance: 'Số dư',
    stamps: 'Điểm',
  },
} satisfies TranslationWithoutPlurals<typeof english>;
