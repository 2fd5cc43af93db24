import type { TranslationWithoutPlurals } from '../../translation';
import type english from '../en/about';

export default {
  version: '버전 {{version}}',
  privacy: '개인정보',
  licences: '오픈소스 라이선스',
  device: {
    title: '기록은 이 휴대폰에 저장돼요',
    detail: '가입도 광고도 없어요. 휴대폰 자체 백업에는 앱 데이터가 포함될 수 있어요.',
  },
  backups: {
    title: '백업은 직접 보낸 곳에만 저장돼요',
    detail:
      '백업에는 고객 정보와 사진이 들어 있고 암호는 없어요. 카카오 클라우드 백업을 쓰면 계정을 삭제할 때까지 카카오 회원번호와 최근 백업 3개가 서버에 보관돼요.',
  },
  analytics: {
    title: '사용 통계는 직접 켜야만 보내요',
    detail: '화면, 결제, 백업, 오류의 횟수만 세요. 누구인지는 알 수 없고 90일 동안 보관돼요.',
  },
  photos: {
    title: '사진에 위치 정보가 남지 않아요',
    detail: '사진을 추가할 때 지워지므로 게시해도 주소가 드러나지 않아요.',
  },
} satisfies TranslationWithoutPlurals<typeof english>;
