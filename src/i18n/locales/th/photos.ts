import type { TranslationWithoutPlurals } from '../../translation';
import type english from '../en/photos';

export default {
  add: 'เพิ่มรูป',
  camera: 'ถ่ายรูป',
  library: 'เลือกจากคลังรูป',
  noLocation: 'รูปจะถูกบันทึกโดยไม่มีข้อมูลตำแหน่ง',
  openSettings: 'เปิดการตั้งค่า',
  cameraDenied: {
    title: 'ยังไม่ได้อนุญาตให้ใช้กล้อง',
    message: 'อนุญาตให้ Topcoat ใช้กล้องในการตั้งค่า หรือทำต่อโดยไม่ใส่รูป',
  },
  libraryDenied: {
    title: 'ยังไม่ได้อนุญาตให้เข้าถึงรูป',
    message: 'อนุญาตให้ Topcoat เข้าถึงรูปในการตั้งค่า หรือทำต่อโดยไม่ใส่รูป',
  },
  noCamera: {
    title: 'ไม่พบแอปกล้อง',
    message: 'เลือกรูปจากคลังรูปแทนได้',
  },
  unreadable: {
    title: 'ไฟล์นี้ไม่ใช่รูปภาพ',
    message: 'ไฟล์อาจเสียหรือเป็นไฟล์ชนิดอื่น ลองเลือกรูปอื่น',
  },
  recovered: {
    portfolio: 'บันทึกรูปที่เพิ่งถ่ายไว้ในผลงานแล้ว',
    client: 'บันทึกรูปที่เพิ่งถ่ายไว้ในหน้าลูกค้าแล้ว',
  },
  view: 'ดู',
  missing: 'ไม่พบไฟล์รูปนี้ในเครื่องแล้ว',
} satisfies TranslationWithoutPlurals<typeof english>;
