import type { TranslationWithoutPlurals } from '../../translation';
import type english from '../en/portfolio';

export default {
  title: 'ผลงาน',
  section: 'รูป',
  add: 'เพิ่มรูป',
  addAfter: 'เพิ่มรูปหลังทำ',
  showAll: 'รูปทั้งหมด ({{total}})',
  everyone: 'ทุกคน',
  byClient: 'ตามลูกค้า',
  pair: 'ก่อนและหลังทำ',
  sides: {
    before: 'ก่อนทำ',
    after: 'หลังทำ',
  },
  previous: 'รูปก่อนหน้า',
  next: 'รูปถัดไป',
  empty: {
    title: 'อวดผลงานของคุณ',
    client: 'ยังไม่มีรูปของ {{name}}',
    message: 'เก็บรูปก่อนและหลังทำของแต่ละเซ็ต แล้วทำเป็นรูปพร้อมโพสต์',
  },
  form: {
    edit: 'แก้ไขรูป',
    beforePhoto: 'รูปก่อนทำ',
    afterPhoto: 'รูปหลังทำ',
    replace: 'เปลี่ยนรูป',
    swap: 'สลับรูปก่อนกับหลัง',
    client: 'ลูกค้า',
    noClient: 'ไม่ระบุลูกค้า',
    caption: 'คำบรรยาย',
    captionExample: 'เฟรนช์สีนมแต่งฟอยล์ทอง',
    noPhoto: 'เพิ่มรูปก่อนทำหรือหลังทำอย่างน้อยหนึ่งรูป',
    saved: 'บันทึกในผลงานแล้ว',
  },
  delete: {
    pair: 'ลบทั้งสองรูปไหม',
    single: 'ลบรูปนี้ไหม',
    done: 'ลบออกจากผลงานแล้ว',
  },
  doNotPost: {
    label: 'ห้ามโพสต์รูป',
    warning: '{{name}} ขอไม่ให้โพสต์รูปเหล่านี้',
    confirm: 'ยืนยันแชร์',
  },
} satisfies TranslationWithoutPlurals<typeof english>;
