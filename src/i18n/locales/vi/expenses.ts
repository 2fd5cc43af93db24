import type { TranslationWithoutPlurals } from '../../translation';
import type english from '../en/expenses';

export default {
  title: 'Chi phí',
  add: 'Thêm chi phí',
  edit: 'Sửa chi phí',
  delete: 'Xóa chi phí',
  saved: 'Đã lưu chi phí ngày {{date}}',
  deleted: 'Đã xóa chi phí',
  category: 'Danh mục',
  categories: {
    materials: 'Nguyên liệu',
    rent: 'Mặt bằng',
    supplies: 'Vật tư',
    other: 'Khác',
  },
  noteExample: 'Chi cho việc gì?',
  empty: {
    title: 'Tháng này chưa có chi phí',
    message: 'Ghi lại tiền nguyên liệu và tiền mặt bằng để biết lợi nhuận thật.',
  },
  repeat: {
    label: 'Lặp lại',
    every: {
      never: 'Không',
      week: 'Hằng tuần',
      month: 'Hằng tháng',
    },
    next: 'Lần tới: {{date}}',
    catchUp_other: 'Thêm cả {{count}} kỳ đã đến hạn',
    tooEarly: 'Chỉ có thể lặp lại từ tối đa {{years}} năm trước.',
    section: 'Chi phí định kỳ',
    title: 'Chi phí định kỳ',
    onlyThis: 'Đây là chi phí định kỳ. Thay đổi ở đây chỉ áp dụng cho ngày này.',
    change: 'Sửa các kỳ sau',
    appliesFrom: 'Áp dụng từ {{date}}. Các chi phí trước đó giữ nguyên.',
    stop: 'Ngừng lặp lại',
    stopped: 'Đã ngừng lặp lại',
  },
} satisfies TranslationWithoutPlurals<typeof english>;
