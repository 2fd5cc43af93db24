import type { TranslationWithoutPlurals } from '../../translation';
import type english from '../en/settings';

export default {
  language: 'ภาษา',
  currency: {
    title: 'สกุลเงิน',
  },
  hours: {
    title: 'เวลาทำการ',
    open: 'เปิด',
    closed: 'หยุด',
    from: 'เปิดร้าน',
    to: 'ปิดร้าน',
    limit: 'เลือกได้ในช่วง {{range}}',
    clamped: 'บันทึกเป็น {{time}}',
    backwards: 'เวลาเปิดต้องอยู่ก่อนเวลาปิด',
    copy: 'ใช้เวลานี้กับทุกวัน',
  },
} satisfies TranslationWithoutPlurals<typeof english>;
