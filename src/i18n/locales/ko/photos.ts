import type { TranslationWithoutPlurals } from '../../translation';
import type english from '../en/photos';

export default {
  add: '사진 추가',
  camera: '사진 찍기',
  library: '앨범에서 선택',
  noLocation: '사진은 위치 정보 없이 저장돼요.',
  openSettings: '설정 열기',
  cameraDenied: {
    title: '카메라 권한이 꺼져 있어요',
    message: '설정에서 Topcoat의 카메라 사용을 허용해 주세요. 사진 없이 계속할 수도 있어요.',
  },
  libraryDenied: {
    title: '사진 권한이 꺼져 있어요',
    message: '설정에서 Topcoat의 사진 접근을 허용해 주세요. 사진 없이 계속할 수도 있어요.',
  },
  noCamera: {
    title: '카메라 앱을 찾지 못했어요',
    message: '앨범에서 사진을 선택해 주세요.',
  },
  unreadable: {
    title: '사진 파일이 아니에요',
    message: '손상됐거나 다른 종류의 파일일 수 있어요. 다른 사진을 골라 주세요.',
  },
  recovered: {
    portfolio: '방금 찍은 사진을 포트폴리오에 저장했어요.',
    client: '방금 찍은 사진을 고객 프로필에 저장했어요.',
  },
  view: '보기',
  missing: '이 사진 파일이 휴대폰에 없어요.',
} satisfies TranslationWithoutPlurals<typeof english>;
