import type { TranslationWithoutPlurals } from '../../translation';
import type english from '../en/timeOff';

export default {
  title: 'Giờ nghỉ',
  unnamed: 'Nghỉ',
  hint: 'Nghỉ trưa, việc riêng, nghỉ lễ',
  add: 'Thêm giờ nghỉ',
  edit: 'Sửa giờ nghỉ',
  empty: 'Chưa có giờ nghỉ nào',
  emptyHint:
    'Chặn giờ nghỉ trưa, việc riêng hay kỳ nghỉ. Những giờ đó không thể đặt và không được chia sẻ là giờ trống.',
  past: 'Giờ nghỉ đã qua',
  kind: 'Kiểu nghỉ',
  kinds: {
    hours: 'Vài giờ',
    days: 'Cả ngày',
    weekly: 'Hằng tuần',
  },
  label: 'Lý do (không bắt buộc)',
  examples: {
    hours: 'Đi khám răng',
    days: 'Về quê',
    weekly: 'Nghỉ trưa',
  },
  firstDay: 'Từ ngày',
  lastDay: 'Đến ngày',
  from: 'Từ',
  to: 'Đến',
  weekdays: 'Vào các ngày',
  ends: 'Có ngày kết thúc',
  allDay: 'Cả ngày',
  everyDay: 'Mỗi ngày',
  starting: 'từ {{date}}',
  until: 'đến {{date}}',
  clashes_other: 'Đã có {{count}} lịch hẹn vào lúc đó',
  toMove: 'Lịch hẹn trùng giờ nghỉ',
  toMoveHint: 'Lịch vẫn giữ nguyên đến khi bạn dời hoặc hủy.',
  saveAnyway: 'Vẫn lưu',
  removed: 'Đã xóa giờ nghỉ',
  faults: {
    lastDayBeforeFirst: 'Ngày kết thúc không thể trước ngày bắt đầu.',
    endsBeforeStart: 'Giờ kết thúc phải sau giờ bắt đầu.',
    noDays: 'Hãy chọn ngày trong tuần có trong khoảng này.',
  },
} satisfies TranslationWithoutPlurals<typeof english>;
