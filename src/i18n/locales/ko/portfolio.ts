import type { TranslationWithoutPlurals } from '../../translation';
import type english from '../en/portfolio';

export default {
  title: '포트폴리오',
  section: '사진',
  add: '사진 추가',
  addAfter: '시술 후 사진 추가',
  showAll: '사진 모두 보기 ({{total}})',
  everyone: '전체',
  byClient: '고객별',
  pair: '시술 전후',
  sides: {
    before: '시술 전',
    after: '시술 후',
  },
  previous: '이전 사진',
  next: '다음 사진',
  empty: {
    title: '작품을 모아 보세요',
    client: '{{name}}님의 사진이 아직 없어요',
    message: '시술 전후 사진을 남기고, 바로 올릴 수 있는 이미지로 만들어 보세요.',
  },
  form: {
    edit: '사진 수정',
    beforePhoto: '시술 전 사진',
    afterPhoto: '시술 후 사진',
    replace: '사진 바꾸기',
    swap: '전후 사진 맞바꾸기',
    client: '고객',
    noClient: '고객 선택 해제',
    caption: '설명',
    captionExample: '밀키 프렌치에 금박 포인트',
    noPhoto: '시술 전이나 후 사진을 먼저 추가해 주세요.',
    saved: '포트폴리오에 저장했어요',
  },
  delete: {
    pair: '전후 사진을 모두 삭제할까요?',
    single: '이 사진을 삭제할까요?',
    done: '포트폴리오에서 삭제했어요',
  },
  doNotPost: {
    label: '사진 게시 금지',
    warning: '{{name}}님이 사진을 올리지 말아 달라고 했어요.',
    confirm: '그래도 공유',
  },
} satisfies TranslationWithoutPlurals<typeof english>;
