import type { TranslationWithoutPlurals } from '../../translation';
import type english from '../en/onboarding';

export default {
  tagline: '고객, 예약, 매출을 휴대폰 하나로. 가입 없이 바로 시작해요.',
  basics: '기본 설정',
  hours: '영업시간',
  hoursQuestion: '언제 영업하시나요?',
  finish: '내 샵 시작하기',
  restore: '백업 복원',
  stockPresets: {
    basicGel: '기본 젤',
    gelArt: '젤 아트',
    extension: '연장',
    care: '네일 케어',
    removal: '젤 제거',
    pedicure: '페디큐어',
  },
} satisfies TranslationWithoutPlurals<typeof english>;
