import type { TranslationWithoutPlurals } from '../../translation';
import type english from '../en/backup';

export default {
  title: 'Sao lưu',
  last: 'Lần sao lưu gần nhất',
  never: 'Chưa có',
  onPhone: 'Trên máy này: {{onPhone}}',
  count: {
    clients_other: '{{number}} khách',
    photos_other: '{{number}} ảnh',
  },
  now: 'Sao lưu ngay',
  nowCaption: 'Một tệp chứa toàn bộ dữ liệu và ảnh. Hãy cất ở nơi riêng tư, ngoài điện thoại này.',
  drive: 'Google Drive',
  driveDetail: 'Chọn Drive trong bảng chia sẻ',
  file: 'Lưu thành tệp',
  fileDetail: 'Lưu lại hoặc gửi đi. Không cần mạng.',
  saved: {
    title: 'Bạn đã lưu chưa?',
    message:
      'Topcoat không biết tệp đã đi đâu. Chỉ tính là đã sao lưu khi bạn đã lưu hoặc gửi tệp.',
    yes: 'Đã lưu',
    no: 'Chưa',
  },
  done: 'Đã sao lưu',
  keepOpen: 'Hãy để Topcoat mở cho đến khi xong.',
  steps: {
    collecting: 'Đang gom dữ liệu',
    packing: 'Đang tạo tệp sao lưu',
    connecting: 'Đang kết nối',
    uploading: 'Đang tải lên',
    downloading: 'Đang tải xuống',
    unpacking: 'Đang mở bản sao lưu',
    checking: 'Đang kiểm tra',
    restoring: 'Đang khôi phục',
  },
  nudge: {
    title: 'Đến lúc sao lưu rồi',
    since: 'Dữ liệu từ {{date}} đến nay chỉ có trên máy này.',
    never: 'Dữ liệu của bạn chỉ có trên máy này.',
  },
  restore: {
    action: 'Khôi phục',
    title: 'Khôi phục bản sao lưu',
    detail: 'Từ tệp, đám mây hoặc bản sao hằng ngày',
    intro: 'Bạn sẽ được xem nội dung bản sao lưu trước khi có gì thay đổi.',
    fromFile: 'Tệp hoặc Google Drive',
    choose: 'Chọn tệp sao lưu',
    chooseDetail: 'Tệp zip có tên bắt đầu bằng “topcoat”',
    done: 'Đã khôi phục dữ liệu tiệm',
    undone: 'Đã hoàn tác khôi phục',
  },
  preview: {
    title: 'Khôi phục bản này?',
    rescuedTitle: 'Dữ liệu cứu được',
    compare: 'Hiện có {{now}}, bản sao lưu này có {{backup}}',
    now: 'Hiện tại',
    after: 'Sau đó',
    kinds: {
      clients: 'Khách',
      bookings: 'Lịch hẹn',
      payments: 'Thanh toán',
      photos: 'Ảnh',
    },
    replaces:
      'Toàn bộ dữ liệu trong Topcoat sẽ bị thay thế. Dữ liệu hiện tại được giữ trên máy 30 ngày để bạn có thể quay lại.',
    replace: 'Thay dữ liệu của tôi',
    lostRecords:
      'Một phần dữ liệu không đọc được nên có thể thiếu mục và sai số tổng. Bản sao gần đây có thể đầy đủ hơn.',
    lostSettings:
      'Không đọc được cài đặt. Số tiền sẽ hiện bằng {{currency}}; hãy kiểm tra lại Cài đặt.',
    filledIn:
      'Phần bị hỏng được lấy từ bản sao hằng ngày {{date}}. Hãy kiểm tra những gì bạn nhập sau đó.',
  },
  copies: {
    title: 'Bản sao trên máy này',
    caption: 'Được tạo tự động. Mất máy là mất theo, nên bạn vẫn cần sao lưu.',
    daily: 'Bản sao hằng ngày',
    replaced: 'Trước khi khôi phục',
    unopened: 'Dữ liệu không mở được',
  },
  recovery: {
    title: 'Không mở được dữ liệu tiệm',
    nothingErased: 'Chưa có gì bị xóa',
    unreadable: 'Bộ nhớ máy không phản hồi. Hãy thử giải phóng dung lượng hoặc khởi động lại máy.',
    damaged:
      'Một phần dữ liệu trên máy bị hỏng. Hãy cứu phần còn đọc được: bạn sẽ xem kết quả trước khi có gì thay đổi.',
    newer: 'Dữ liệu được lưu bằng bản Topcoat mới hơn. Cập nhật ứng dụng là mở được như cũ.',
    stillFailing: 'Vẫn chưa mở được.',
    others: 'Cách khác',
    othersCaption: 'Dù chọn cách nào, dữ liệu hiện có cũng được cất riêng trước.',
    rescue: 'Cứu phần còn đọc được',
    rescueDetail: 'Không cần bản sao lưu',
    restoreDetail: 'Từ tệp, Google Drive hoặc đám mây Kakao',
    empty: 'Bắt đầu lại với tiệm trống',
    emptyTitle: 'Bắt đầu lại?',
    emptyMessage:
      'Topcoat sẽ mở mà không có khách hay lịch hẹn. Dữ liệu không mở được vẫn nằm trên máy, trong “Khôi phục bản sao lưu”.',
    emptyConfirm: 'Bắt đầu lại',
    loseTitle: 'Thay mà không giữ bản sao?',
    loseConfirm: 'Thay thế',
  },
  problems: {
    notSetAside:
      'Một phần dữ liệu không đọc được nên không thể cất riêng. Nếu tiếp tục, phần đó sẽ mất hẳn. Hãy thử khởi động lại máy trước.',
    foreign: 'Đây không phải tệp sao lưu của Topcoat. Chưa có gì thay đổi.',
    truncated: 'Tệp này chưa đầy đủ. Hãy tải hoặc chép lại. Chưa có gì thay đổi.',
    altered: 'Bản sao lưu này bị hỏng hoặc đã bị sửa. Hãy thử bản khác. Chưa có gì thay đổi.',
    newer: 'Bản sao lưu này từ phiên bản Topcoat mới hơn. Hãy cập nhật ứng dụng rồi khôi phục.',
    unsafePath: 'Tệp zip này ghi ra ngoài thư mục của nó nên không được mở.',
    locked: 'Tệp zip này có mật khẩu. Hãy nén lại không đặt mật khẩu.',
    several: 'Tệp zip này chứa nhiều bản sao lưu. Hãy nén riêng bản bạn cần.',
    tooLarge: 'Bản sao lưu hoặc một tệp bên trong vượt giới hạn {{size}}.',
    tooManyFiles: 'Bản sao lưu vượt giới hạn {{limit}} tệp.',
    noSpace: 'Máy không đủ dung lượng. Hãy giải phóng ít nhất {{size}} rồi thử lại.',
    notStored:
      'Máy không lưu được dữ liệu khôi phục. Hãy giải phóng dung lượng hoặc khởi động lại rồi thử lại.',
    nothingReadable: 'Không đọc được mục nào. Chưa có gì thay đổi.',
    offline: 'Không có mạng — hãy thử lại sau',
    signedOut: 'Hãy đăng nhập lại bằng Kakao.',
    loginFailed: 'Không đăng nhập được Kakao. Hãy thử lại.',
  },
  invalidRows: {
    title: 'Mục bị hỏng: {{number}}',
    message:
      'Không khôi phục được phần bị hỏng từ bản sao lưu này. Mọi thứ khác vẫn khôi phục được.',
    clients: 'Khách cần kiểm tra: {{names}}',
  },
} satisfies TranslationWithoutPlurals<typeof english>;
