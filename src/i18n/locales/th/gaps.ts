import type { TranslationWithoutPlurals } from '../../translation';
import type english from '../en/gaps';

export default {
  title: 'หาลูกค้าลงคิว',
  nobody: 'ยังไม่มีลูกค้าที่เหมาะ',
  howChosen: 'จะแนะนำลูกค้าที่ถึงรอบ ยังไม่มีนัด และบริการประจำพอดีกับช่วงเวลานี้',
  over: 'ช่วงเวลานี้ผ่านไปแล้ว',
  dueOn: 'ถึงรอบ {{date}}',
  usualDay: 'มักมา{{weekday}}',
  usualTime: 'มักมาราว {{time}}',
  book: 'จองคิว',
  bookName: 'จองคิว {{name}}',
  bookAnyone: 'จองให้ลูกค้าคนอื่น',
  rhythm: {
    title_other: 'มักมาทุก {{count}} วัน',
    current_other: 'ตอนนี้ตั้งรอบไว้ที่ {{count}} วัน',
    adopt_other: 'ใช้ {{count}} วัน',
    adopted_other: 'เปลี่ยนรอบเป็น {{count}} วันแล้ว',
  },
} satisfies TranslationWithoutPlurals<typeof english>;
