import type { TranslationWithoutPlurals } from '../../translation';
import type english from '../en/messages';

export default {
  to: 'ส่งข้อความถึงคุณ{{name}}',
  action: 'ข้อความ',
  text: 'เนื้อหาข้อความ',
  toPhone: 'SMS จะส่งไปที่ {{phone}}',
  noPhone: 'ยังไม่มีเบอร์โทร แชร์ไปยังแอปแชตหรือคัดลอกได้เลย',
  noSms: 'เครื่องนี้ส่ง SMS ไม่ได้ กรุณาใช้แชร์หรือคัดลอก',
  copied: 'คัดลอกแล้ว นำไปวางในแชตได้เลย',
  blank: 'ไม่มีนัดสำหรับเติม {{placeholder}} กรุณาพิมพ์แทนหรือลบออก',
  anyService: 'ทำเล็บ',
  send: {
    sms: 'ส่ง SMS',
    share: 'แชร์',
    copy: 'คัดลอก',
  },
  kinds: {
    revisit: 'ชวนกลับมา',
    birthday: 'วันเกิด',
    general: 'ทั่วไป',
    confirmation: 'ยืนยันนัด',
    reminder: 'เตือนนัด',
    thanks: 'ขอบคุณ',
    opening: 'คิวว่าง',
  },
  stock: {
    revisit: 'สวัสดีค่ะคุณ{name} ถึงรอบทำเล็บแล้วนะคะ สะดวกวันไหนแจ้งได้เลยค่ะ เดี๋ยวจองคิวไว้ให้ค่ะ',
    birthday: 'สุขสันต์วันเกิดค่ะคุณ{name} ขอให้มีความสุขมาก ๆ นะคะ แล้วแวะมาทำเล็บสวย ๆ ฉลองกันค่ะ',
    general: 'สวัสดีค่ะคุณ{name} สบายดีไหมคะ อยากจองคิวเมื่อไหร่ทักมาได้เลยนะคะ',
    confirmation: 'สวัสดีค่ะคุณ{name} ยืนยันคิว{service} {date} เวลา {time} แล้วพบกันนะคะ',
    reminder:
      'สวัสดีค่ะคุณ{name} ขอแจ้งเตือนคิว{service} {date} เวลา {time} หากต้องการเลื่อนนัด รบกวนแจ้งล่วงหน้านะคะ',
    thanks: 'ขอบคุณคุณ{name}ที่มาใช้บริการนะคะ แล้วพบกันใหม่ค่ะ\nยอดเงินคงเหลือ: {balance}\nแสตมป์: {stamps}',
    opening: 'สวัสดีค่ะคุณ{name} มีคิวว่างสำหรับ{service} {date} เวลา {time} สนใจจองไหมคะ',
  },
  templates: {
    title: 'เทมเพลตข้อความ',
    add: 'เพิ่มเทมเพลต',
    edited: 'แก้ไขแล้ว',
    name: 'ชื่อเทมเพลต',
    insert: 'แทรก{{what}}',
    insertHint: 'แตะเพื่อแทรกข้อมูลที่จะเติมให้ลูกค้าแต่ละคนอัตโนมัติ',
    unknown: 'เติม {{placeholder}} ไม่ได้ กรุณาลบออกหรือใช้ปุ่มด้านล่าง',
    preview: 'ตัวอย่าง',
    sampleName: 'มะลิ',
    reset: 'ใช้ข้อความเดิม',
    wasReset: 'กลับไปใช้ข้อความเดิมแล้ว',
    deleted: 'ลบเทมเพลตแล้ว',
  },
  language: {
    title: 'ภาษาของข้อความ',
    same: 'เหมือนกับแอป',
    hint: 'เทมเพลต วันที่ และจำนวนเงินจะใช้ภาษานี้ ส่วนข้อความที่คุณแก้ไขไว้จะคงเดิม',
  },
} satisfies TranslationWithoutPlurals<typeof english>;
