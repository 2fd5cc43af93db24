import type { TranslationWithoutPlurals } from '../../translation';
import type english from '../en/importer';

export default {
  fields: {
    name: 'Họ tên',
    mobile: 'Di động',
    phone: 'Số điện thoại',
    birthday: 'Sinh nhật',
    notes: 'Ghi chú',
    tags: 'Nhãn',
    cautions: 'Lưu ý',
    vip: 'VIP',
    balance: 'Số dư trả trước',
    stamps: 'Tem tích điểm',
    lastVisit: 'Lần đến gần nhất',
    givenName: 'Tên',
    middleName: 'Tên đệm',
    familyName: 'Họ',
    nickname: 'Biệt danh',
    reading: 'Cách đọc',
    givenReading: 'Cách đọc tên',
    familyReading: 'Cách đọc họ',
    areaCode: 'Mã vùng',
    birthMonth: 'Tháng sinh',
    preferences: 'Sở thích',
    revisitDays: 'Chu kỳ quay lại',
    noShows: 'Số lần không đến',
    doNotPost: 'Không đăng ảnh',
    tipSizes: 'Cỡ móng úp',
  },
  refusals: {
    tooLarge: 'Tệp lớn hơn 50 MB. Hãy xuất lại không kèm ảnh, hoặc chia thành nhiều tệp nhỏ.',
    tooManyRows: 'Danh sách có hơn 20.000 dòng. Hãy chia nhỏ và nhập từng phần.',
    empty: 'Không có khách nào. Hãy kiểm tra xem dưới dòng tiêu đề có dữ liệu không.',
    oldExcel:
      'Đây là tệp .xls cũ hoặc có mật khẩu. Hãy lưu thành .xlsx hoặc CSV không mật khẩu rồi chọn lại.',
    damaged: 'Tệp bị hỏng hoặc chưa đầy đủ. Hãy lưu hoặc tải lại.',
    notAList:
      'Không nhập được loại tệp này. Hãy lưu danh sách thành Excel (.xlsx), CSV hoặc vCard (.vcf).',
  },
} satisfies TranslationWithoutPlurals<typeof english>;
