import type { TranslationWithoutPlurals } from '../../translation';
import type english from '../en/posters';

export default {
  preview: 'ตัวอย่าง',
  doNotPost: 'ลูกค้าคนนี้ขอไม่ให้โพสต์รูป',
  line: 'ข้อความบนรูป',
  salonName: 'ชื่อร้าน',
  salonNameHint: 'จะแสดงบนทุกรูป เปลี่ยนได้ในการตั้งค่า',
  palettes: {
    cream: 'ครีม',
    blush: 'ชมพู',
    sage: 'เขียวเสจ',
    navy: 'กรมท่า',
  },
  card: {
    title: 'ทำรูปโพสต์',
    freshSet: 'เล็บเซ็ตใหม่',
    layout: 'เลย์เอาต์',
    layouts: {
      arch: 'ซุ้มโค้ง',
      split: 'คลาสสิก',
      inset: 'เต็มภาพ',
    },
    noName: 'ชื่อลูกค้าจะแสดงก็ต่อเมื่อคุณใส่เอง',
  },
  story: {
    title: 'สตอรี่คิวว่าง',
    week: 'สัปดาห์',
    weeks: {
      this: 'สัปดาห์นี้',
      next: 'สัปดาห์หน้า',
    },
    headlines: {
      this: 'คิวว่างสัปดาห์นี้',
      next: 'คิวว่างสัปดาห์หน้า',
    },
    invitation: 'ทักแชตจองคิวได้เลยค่ะ',
    backdrop: 'พื้นหลัง',
    drawing: 'ภาพวาดมือ',
    noWork: 'รูปในผลงานจะแสดงที่นี่',
    full: 'สัปดาห์นั้นไม่มีคิวว่างแล้ว',
  },
} satisfies TranslationWithoutPlurals<typeof english>;
