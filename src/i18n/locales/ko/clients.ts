import type { TranslationWithoutPlurals } from '../../translation';
import type english from '../en/clients';

export default {
  add: '고객 추가',
  search: '이름, 초성, 번호, 태그, 메모',
  vip: 'VIP',
  overdue: '재방문 지남',
  noShows_other: '노쇼 {{count}}회',
  lastVisitOn: '최근 방문 {{date}}',
  noVisits: '아직 방문 전',
  noMatch: {
    title: '찾는 고객이 없어요',
  },
  picker: {
    title: '고객 선택',
    nobody: '아직 선택할 고객이 없어요',
    addTyped: '‘{{typed}}’ 새 고객으로 추가',
  },
  form: {
    newTitle: '새 고객',
    name: '이름',
    phone: '전화번호',
    phoneError: '숫자 7~15자리로 입력하거나 비워 두세요.',
    phoneInUse: '{{names}} 님과 같은 번호예요. 그대로 저장해도 돼요.',
  },
} satisfies TranslationWithoutPlurals<typeof english>;
