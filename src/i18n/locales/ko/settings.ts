import type { TranslationWithoutPlurals } from '../../translation';
import type english from '../en/settings';

export default {
  language: '언어',
  currency: {
    title: '통화',
  },
  hours: {
    title: '영업시간',
    open: '영업',
    closed: '휴무',
    from: '오픈',
    to: '마감',
    limit: '{{range}} 안에서 정할 수 있어요.',
    clamped: '{{time}}(으)로 저장돼요',
    backwards: '오픈 시간은 마감 시간보다 빨라야 해요.',
    copy: '모든 요일에 적용',
  },
} satisfies TranslationWithoutPlurals<typeof english>;
