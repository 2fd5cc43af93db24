import type { TranslationWithoutPlurals } from '../../translation';
import type english from '../en/cloud';

export default {
  title: 'Đám mây Kakao',
  notSetUp: 'Phiên bản này chưa thiết lập sao lưu đám mây.',
  inviteToBackUp: 'Giữ ba bản sao lưu mới nhất trên đám mây. Chỉ tải lên khi bạn yêu cầu.',
  inviteToRestore: 'Đăng nhập bằng tài khoản bạn đã dùng để sao lưu. Đăng nhập không tải gì lên.',
  signIn: 'Đăng nhập bằng Kakao',
  signOut: 'Đăng xuất',
  signedOut: 'Đã đăng xuất',
  loading: 'Đang kiểm tra đám mây…',
  empty: 'Tài khoản này chưa có bản sao lưu',
  upload: 'Sao lưu lên đám mây',
  uploaded: 'Đã sao lưu lên đám mây',
  latest: 'Mới nhất: {{date}} · {{size}}',
  latestCopy: 'Bản mới nhất · {{size}}',
  earlierCopy: 'Bản cũ hơn · {{size}}',
  conflict: {
    title: 'Đám mây đang có bản sao lưu khác',
    message:
      'Nếu đây là máy mới, hãy khôi phục trước. Khi tải lên, dữ liệu máy này thành bản mới nhất và chỉ ba bản được giữ lại.',
    confirm: 'Vẫn tải lên',
    inCloud: 'Trên đám mây',
    onDevice: 'Trên máy này',
    restore: 'Khôi phục trước',
  },
  delete: {
    action: 'Xóa tài khoản đám mây',
    title: 'Xóa tài khoản đám mây?',
    message:
      'Mọi bản sao lưu trên đám mây sẽ bị xóa hẳn. Dữ liệu trên máy và tài khoản Kakao vẫn còn.',
    done: 'Đã xóa tài khoản đám mây',
  },
  refusals: {
    kakao_unavailable: 'Kakao hiện không phản hồi. Hãy thử lại sau.',
    no_backup: 'Bản sao lưu đó không còn trên đám mây.',
    server_fault: 'Đám mây gặp sự cố. Hãy thử lại sau.',
    too_large: 'Bản sao lưu quá lớn cho đám mây. Hãy lưu vào Google Drive hoặc tệp.',
    too_many_requests: 'Bạn đã thử quá nhiều lần. Hãy đợi một lát rồi thử lại.',
    other: 'Đám mây từ chối: {{message}}',
  },
} satisfies TranslationWithoutPlurals<typeof english>;
