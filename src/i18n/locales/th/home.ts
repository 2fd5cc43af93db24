import type { TranslationWithoutPlurals } from '../../translation';
import type english from '../en/home';

export default {
  greeting: {
    morning: 'สวัสดีตอนเช้า',
    afternoon: 'สวัสดีตอนบ่าย',
    evening: 'สวัสดีตอนเย็น',
  },
  income: 'รายได้วันนี้',
  toCome: 'นัดที่เหลืออีก {{amount}}',
  finished: 'วันนี้เสร็จครบทุกนัดแล้ว',
  progress: 'เสร็จ {{done}} จาก {{total}}',
  next: {
    title: 'ลูกค้าคนถัดไป',
    now: 'กำลังให้บริการ',
    in: 'อีก {{duration}}',
    until: 'ถึง {{time}}',
    checkOut: 'คิดเงิน',
  },
  overdue: {
    title: 'ลูกค้าเลยรอบ',
    some: 'ชวนกลับมาทำเล็บ',
  },
  birthdays: {
    title: 'วันเกิดวันนี้',
    next: 'คนถัดไป {{date}}',
    none: 'ช่วงนี้ยังไม่มี',
  },
  toRemind_other: 'เตือนนัดพรุ่งนี้ให้ลูกค้า {{count}} คน',
  needsCheckout: {
    title: 'รอคิดเงิน',
    caption: 'นัดที่ผ่านมาแล้วแต่ยังไม่นับเป็นรายได้',
    more: 'ดูเพิ่มเติม',
  },
  bookings: {
    title: 'นัดวันนี้',
    none: 'วันนี้ยังไม่มีนัด',
    add: 'เพิ่มนัด',
  },
  shortcuts: {
    title: 'ทางลัด',
    portfolio: 'ผลงาน',
    expenses: 'รายจ่าย',
    supplies: 'อุปกรณ์แนะนำ',
  },
} satisfies TranslationWithoutPlurals<typeof english>;
