import type { TranslationWithoutPlurals } from '../../translation';
import type english from '../en/cloud';

export default {
  title: 'คลาวด์ Kakao',
  notSetUp: 'แอปเวอร์ชันนี้ยังไม่ได้ตั้งค่าการสำรองข้อมูลบนคลาวด์',
  inviteToBackUp: 'เก็บข้อมูลสำรอง 3 ชุดล่าสุดไว้บนคลาวด์ จะไม่อัปโหลดจนกว่าคุณจะสั่ง',
  inviteToRestore: 'เข้าสู่ระบบด้วยบัญชีที่ใช้สำรองข้อมูล การเข้าสู่ระบบจะไม่อัปโหลดอะไร',
  signIn: 'เข้าสู่ระบบด้วย Kakao',
  signOut: 'ออกจากระบบ',
  signedOut: 'ออกจากระบบแล้ว',
  loading: 'กำลังตรวจสอบคลาวด์…',
  empty: 'บัญชีนี้ยังไม่มีข้อมูลสำรอง',
  upload: 'สำรองข้อมูลขึ้นคลาวด์',
  uploaded: 'สำรองข้อมูลขึ้นคลาวด์แล้ว',
  latest: 'ล่าสุด: {{date}} · {{size}}',
  latestCopy: 'ชุดล่าสุด · {{size}}',
  earlierCopy: 'ชุดก่อนหน้า · {{size}}',
  conflict: {
    title: 'บนคลาวด์มีข้อมูลสำรองชุดอื่น',
    message: 'หากเป็นเครื่องใหม่ ให้กู้คืนก่อน เมื่ออัปโหลด ข้อมูลในเครื่องนี้จะเป็นชุดล่าสุด และเก็บไว้เพียง 3 ชุด',
    confirm: 'ยืนยันอัปโหลด',
    inCloud: 'บนคลาวด์',
    onDevice: 'ในเครื่องนี้',
    restore: 'กู้คืนก่อน',
  },
  delete: {
    action: 'ลบบัญชีคลาวด์ของฉัน',
    title: 'ลบบัญชีคลาวด์ไหม',
    message: 'ข้อมูลสำรองทั้งหมดบนคลาวด์จะถูกลบถาวร ข้อมูลในเครื่องและบัญชี Kakao ยังอยู่',
    done: 'ลบบัญชีคลาวด์แล้ว',
  },
  refusals: {
    kakao_unavailable: 'ขณะนี้ Kakao ไม่ตอบสนอง กรุณาลองใหม่ภายหลัง',
    no_backup: 'ข้อมูลสำรองชุดนั้นไม่อยู่บนคลาวด์แล้ว',
    server_fault: 'คลาวด์มีปัญหา กรุณาลองใหม่ภายหลัง',
    too_large: 'ข้อมูลสำรองใหญ่เกินไปสำหรับคลาวด์ กรุณาบันทึกลง Google ไดรฟ์หรือไฟล์แทน',
    too_many_requests: 'ลองหลายครั้งเกินไป กรุณารอสักครู่แล้วลองใหม่',
    other: 'คลาวด์ปฏิเสธ: {{message}}',
  },
} satisfies TranslationWithoutPlurals<typeof english>;
