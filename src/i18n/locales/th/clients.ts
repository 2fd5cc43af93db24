import type { TranslationWithoutPlurals } from '../../translation';
import type english from '../en/clients';

export default {
  add: 'เพิ่มลูกค้า',
  search: 'ชื่อ เบอร์โทร แท็ก หรือโน้ต',
  vip: 'VIP',
  overdue: 'เลยกำหนด',
  noShows_other: 'ไม่มา {{count}} ครั้ง',
  lastVisitOn: 'มาล่าสุด {{date}}',
  noVisits: 'ยังไม่เคยมา',
  noMatch: {
    title: 'ไม่พบลูกค้า',
  },
  picker: {
    title: 'เลือกลูกค้า',
    nobody: 'ยังไม่มีลูกค้าให้เลือก',
    addTyped: 'เพิ่ม “{{typed}}”',
  },
  form: {
    newTitle: 'ลูกค้าใหม่',
    name: 'ชื่อ',
    phone: 'เบอร์โทร',
    phoneError: 'ใส่เบอร์ 7 ถึง 15 หลัก หรือเว้นว่างไว้',
    phoneInUse: 'เบอร์นี้ซ้ำกับของ {{names}} แต่ยังบันทึกได้',
  },
} satisfies TranslationWithoutPlurals<typeof english>;
