import type { TranslationWithoutPlurals } from '../../translation';
import type english from '../en/posters';

export default {
  preview: '미리보기',
  doNotPost: '이 고객은 사진을 올리지 말아 달라고 했어요.',
  line: '이미지에 넣을 문구',
  salonName: '샵 이름',
  salonNameHint: '모든 이미지에 들어가요. 설정에서 바꿀 수 있어요.',
  palettes: {
    cream: '크림',
    blush: '핑크',
    sage: '세이지',
    navy: '네이비',
  },
  card: {
    title: '게시물 만들기',
    freshSet: '오늘의 네일',
    layout: '레이아웃',
    layouts: {
      arch: '아치',
      split: '클래식',
      inset: '클로즈업',
    },
    noName: '고객 이름은 직접 넣을 때만 표시돼요.',
  },
  story: {
    title: '빈 시간 스토리',
    week: '주',
    weeks: {
      this: '이번 주',
      next: '다음 주',
    },
    headlines: {
      this: '이번 주 예약 가능 시간',
      next: '다음 주 예약 가능 시간',
    },
    invitation: '예약은 DM으로 문의해 주세요',
    backdrop: '배경',
    drawing: '손 일러스트',
    noWork: '포트폴리오에 사진을 추가하면 여기에 나와요.',
    full: '그 주에는 예약 가능한 시간이 없어요.',
  },
} satisfies TranslationWithoutPlurals<typeof english>;
