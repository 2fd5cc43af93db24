import type { TranslationWithoutPlurals } from '../../translation';
import type english from '../en/gaps';

export default {
  title: '빈 시간 채우기',
  nobody: '추천할 고객이 없어요',
  howChosen: '방문할 때가 되었고 예약이 없으며, 평소 시술이 이 시간에 맞는 고객을 추천해요.',
  over: '이미 지난 시간이에요.',
  dueOn: '{{date}} 방문 시기',
  usualDay: '주로 {{weekday}} 방문',
  usualTime: '주로 {{time}}쯤 방문',
  book: '예약',
  bookName: '{{name}}님 예약',
  bookAnyone: '다른 고객 예약하기',
  rhythm: {
    title_other: '보통 {{count}}일마다 방문해요',
    current_other: '지금 재방문 주기는 {{count}}일이에요.',
    adopt_other: '{{count}}일로 바꾸기',
    adopted_other: '재방문 주기를 {{count}}일로 바꿨어요',
  },
} satisfies TranslationWithoutPlurals<typeof english>;
