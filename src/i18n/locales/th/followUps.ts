import type { TranslationWithoutPlurals } from '../../translation';
import type english from '../en/followUps';

export default {
  title: 'ติดตามลูกค้า',
  groups: {
    overdue: {
      chip: 'เลยรอบ',
      title: 'ลูกค้าที่เลยรอบทำเล็บ',
      nobody: 'ไม่มีลูกค้าที่เลยรอบ',
    },
    birthdays: {
      chip: 'วันเกิด',
      title: 'วันเกิดที่ใกล้ถึง',
      nobody: 'ไม่มีวันเกิดใน {{days}} วันข้างหน้า',
    },
    tomorrow: {
      chip: 'พรุ่งนี้',
      title: 'เตือนนัดพรุ่งนี้',
      nobody: 'พรุ่งนี้ยังไม่มีนัด',
    },
  },
  empty: {
    title: 'ติดตามครบแล้ว',
    message: 'ลูกค้าที่เลยรอบ วันเกิด และนัดพรุ่งนี้จะแสดงที่นี่ พร้อมให้ส่งข้อความ',
  },
  daysOverdue_other: 'เลยรอบ {{count}} วัน',
  inDays_other: 'อีก {{count}} วัน',
  messagedToday: 'ทักแล้ววันนี้',
  messagedAgo_other: 'ทักเมื่อ {{count}} วันก่อน',
  remind: 'เตือน',
  remindName: 'เตือน {{name}}',
  reminded: 'เตือนแล้ว',
  sendBy: 'วิธีส่งข้อความเตือน',
  notification: {
    title: 'ลูกค้าที่ต้องติดตามวันนี้',
    overdue_other: 'ลูกค้าเลยรอบ {{count}} คน',
    birthdays_other: 'วันเกิดวันนี้: {{names}}',
  },
  permission: {
    undecided: {
      title: 'รับการแจ้งเตือนทุกวัน',
      message: 'แจ้งลูกค้าที่เลยรอบและวันเกิด เวลา {{time}}',
      action: 'เปิดการแจ้งเตือน',
    },
    denied: {
      title: 'การแจ้งเตือนปิดอยู่',
      message: 'อนุญาตเพื่อรับการแจ้งเตือนเวลา {{time}}',
      action: 'เปิดการตั้งค่า',
    },
  },
  reminder: {
    title: 'แจ้งเตือนรายวัน',
    time: 'เวลาแจ้งเตือน',
    on: 'การแจ้งเตือนเปิดอยู่',
    preview: 'ข้อความของวันนี้',
    quiet: 'วันนี้ไม่มีลูกค้าที่เลยรอบและไม่มีวันเกิด',
    explanation:
      'วันที่ไม่มีลูกค้าเลยรอบหรือวันเกิดจะไม่แจ้งเตือน ทุกครั้งที่เปิด Topcoat จะตั้งการแจ้งเตือนล่วงหน้า {{days}} วัน',
  },
  owed: 'ค้างชำระ',
  channels: {
    sms: 'SMS',
    share: 'แชร์',
    copy: 'คัดลอก',
  },
} satisfies TranslationWithoutPlurals<typeof english>;
