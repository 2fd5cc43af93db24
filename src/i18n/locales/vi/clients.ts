import type { TranslationWithoutPlurals } from '../../translation';
import type english from '../en/clients';

export default {
  add: 'Thêm khách',
  search: 'Tên, số điện thoại, thẻ, ghi chú',
  vip: 'VIP',
  overdue: 'Quá hạn',
  noShows_other: '{{count}} lần không đến',
  lastVisitOn: 'Lần cuối {{date}}',
  noVisits: 'Chưa đến lần nào',
  noMatch: {
    title: 'Không tìm thấy khách nào',
  },
  picker: {
    title: 'Chọn khách',
    nobody: 'Chưa có khách nào để chọn',
    addTyped: 'Thêm “{{typed}}”',
  },
  form: {
    newTitle: 'Khách mới',
    name: 'Tên',
    phone: 'Số điện thoại',
    phoneError: 'Nhập số có 7 đến 15 chữ số, hoặc để trống.',
    phoneInUse: 'Số này trùng với số của {{names}}. Bạn vẫn có thể lưu.',
  },
} satisfies TranslationWithoutPlurals<typeof english>;
