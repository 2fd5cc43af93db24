import type { TranslationWithoutPlurals } from '../../translation';
import type english from '../en/onboarding';

export default {
  tagline: 'Khách, lịch hẹn và doanh thu gọn trong điện thoại. Không cần tài khoản.',
  basics: 'Cơ bản',
  hours: 'Giờ mở cửa',
  hoursQuestion: 'Bạn làm việc khi nào?',
  finish: 'Mở tiệm của tôi',
  restore: 'Khôi phục bản sao lưu',
  stockPresets: {
    basicGel: 'Sơn gel',
    gelArt: 'Vẽ gel nghệ thuật',
    extension: 'Nối móng',
    care: 'Chăm sóc móng',
    removal: 'Tháo gel',
    pedicure: 'Làm móng chân',
  },
} satisfies TranslationWithoutPlurals<typeof english>;
