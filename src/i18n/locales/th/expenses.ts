import type { TranslationWithoutPlurals } from '../../translation';
import type english from '../en/expenses';

export default {
  title: 'รายจ่าย',
  add: 'เพิ่มรายจ่าย',
  edit: 'แก้ไขรายจ่าย',
  delete: 'ลบรายจ่าย',
  saved: 'บันทึกรายจ่ายวันที่ {{date}} แล้ว',
  deleted: 'ลบรายจ่ายแล้ว',
  category: 'หมวดหมู่',
  categories: {
    materials: 'วัสดุทำเล็บ',
    rent: 'ค่าเช่า',
    supplies: 'ของใช้สิ้นเปลือง',
    other: 'อื่น ๆ',
  },
  noteExample: 'จ่ายค่าอะไร',
  empty: {
    title: 'เดือนนี้ยังไม่มีรายจ่าย',
    message: 'บันทึกค่าวัสดุและค่าเช่า เพื่อดูกำไรที่แท้จริง',
  },
  repeat: {
    label: 'ทำซ้ำ',
    every: {
      never: 'ไม่ทำซ้ำ',
      week: 'ทุกสัปดาห์',
      month: 'ทุกเดือน',
    },
    next: 'ครั้งถัดไป {{date}}',
    catchUp_other: 'เพิ่มอีก {{count}} รายการที่ถึงกำหนดแล้วด้วย',
    tooEarly: 'เริ่มทำซ้ำย้อนหลังได้ไม่เกิน {{years}} ปี',
    section: 'รายจ่ายประจำ',
    title: 'รายจ่ายประจำ',
    onlyThis: 'นี่เป็นรายจ่ายประจำ การแก้ไขตรงนี้มีผลเฉพาะวันที่นี้',
    change: 'แก้ไขครั้งถัดไป',
    appliesFrom: 'มีผลตั้งแต่ {{date}} รายการก่อนหน้ายังเหมือนเดิม',
    stop: 'หยุดทำซ้ำ',
    stopped: 'หยุดทำซ้ำแล้ว',
  },
} satisfies TranslationWithoutPlurals<typeof english>;
