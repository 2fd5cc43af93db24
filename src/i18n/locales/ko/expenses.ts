import type { TranslationWithoutPlurals } from '../../translation';
import type english from '../en/expenses';

export default {
  title: '지출',
  add: '지출 추가',
  edit: '지출 수정',
  delete: '지출 삭제',
  saved: '{{date}} 지출을 저장했어요',
  deleted: '지출을 삭제했어요',
  category: '분류',
  categories: {
    materials: '재료비',
    rent: '임대료',
    supplies: '소모품',
    other: '기타',
  },
  noteExample: '어디에 썼나요?',
  empty: {
    title: '이달에는 지출이 없어요',
    message: '재료비와 임대료를 입력하면 실제 순이익을 볼 수 있어요.',
  },
  repeat: {
    label: '반복',
    every: {
      never: '안 함',
      week: '매주',
      month: '매월',
    },
    next: '다음: {{date}}',
    catchUp_other: '이미 지난 {{count}}건도 함께 입력돼요',
    tooEarly: '반복은 최대 {{years}}년 전부터 시작할 수 있어요.',
    section: '고정 지출',
    title: '고정 지출',
    onlyThis: '반복되는 지출이에요. 여기서는 이 날짜만 바뀌어요.',
    change: '앞으로의 반복 수정',
    appliesFrom: '{{date}}부터 적용돼요. 지난 지출은 그대로예요.',
    stop: '반복 중지',
    stopped: '더 이상 반복하지 않아요',
  },
} satisfies TranslationWithoutPlurals<typeof english>;
