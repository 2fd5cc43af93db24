import type { TranslationWithoutPlurals } from '../../translation';
import type english from '../en/calendar';

export default {
  view: 'มุมมอง',
  day: 'วัน',
  week: 'สัปดาห์',
  previous: {
    day: 'วันก่อนหน้า',
    week: 'สัปดาห์ก่อน',
  },
  next: {
    day: 'วันถัดไป',
    week: 'สัปดาห์ถัดไป',
  },
  jump: 'ไปที่วันที่',
  closed: 'ปิด',
  off: 'หยุด',
  closedDay: 'วันหยุดประจำของร้าน',
  editHours: 'แก้ไขเวลาทำการ',
  bookings_other: '{{count}} นัด',
  slots_other: 'ว่าง {{count}} คิว คิวละ {{duration}}',
  full: 'ไม่มีคิวว่าง {{duration}}',
  freeFor: 'ว่าง {{duration}}',
  bookAt: 'จอง {{time}}',
  elapsed: '{{time}} ผ่านไปแล้ว',
  fillGap: 'หาลูกค้าลงคิว',
  share: 'แชร์คิวว่าง',
  nothingToShare: {
    day: 'วันที่เลือกไม่มีคิวว่างแล้ว',
    week: 'สัปดาห์นี้ไม่มีคิวว่างแล้ว',
  },
  poster: 'สตอรี่คิวว่าง',
  posterHint: 'รูปคิวว่างทั้งสัปดาห์สำหรับโพสต์',
} satisfies TranslationWithoutPlurals<typeof english>;
