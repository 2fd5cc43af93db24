import type { TranslationWithoutPlurals } from '../../translation';
import type english from '../en/onboarding';

export default {
  tagline: 'ลูกค้า นัด และรายได้ ครบในมือถือ ไม่ต้องสมัครบัญชี',
  basics: 'พื้นฐาน',
  hours: 'เวลาทำการ',
  hoursQuestion: 'ร้านเปิดเวลาไหนบ้าง',
  finish: 'เปิดร้านของฉัน',
  restore: 'กู้คืนข้อมูลสำรอง',
  stockPresets: {
    basicGel: 'ทาสีเจล',
    gelArt: 'เพ้นท์เจล',
    extension: 'ต่อเล็บ',
    care: 'ตัดหนังดูแลเล็บ',
    removal: 'ล้างสีเจล',
    pedicure: 'ทำเล็บเท้า',
  },
} satisfies TranslationWithoutPlurals<typeof english>;
