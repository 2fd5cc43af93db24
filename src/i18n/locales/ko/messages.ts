import type { TranslationWithoutPlurals } from '../../translation';
import type english from '../en/messages';

export default {
  to: '{{name}}님에게 메시지',
  action: '메시지',
  text: '메시지 내용',
  toPhone: '문자 받는 번호: {{phone}}',
  noPhone: '저장된 전화번호가 없어요. 메신저로 공유하거나 복사해 주세요.',
  noSms: '이 기기에서는 문자를 보낼 수 없어요. 공유나 복사를 이용해 주세요.',
  copied: '복사했어요. 채팅창에 붙여 넣으세요.',
  blank: '{{placeholder}}에 넣을 예약이 없어요. 직접 입력하거나 지워 주세요.',
  anyService: '네일',
  send: {
    sms: '문자 보내기',
    share: '공유',
    copy: '복사',
  },
  kinds: {
    revisit: '재방문',
    birthday: '생일',
    general: '안부',
    confirmation: '예약 확정',
    reminder: '예약 안내',
    thanks: '감사 인사',
    opening: '빈 시간 안내',
  },
  stock: {
    revisit:
      '{name}님, 안녕하세요! 네일 관리 받으실 때가 되어 연락드려요. 편하신 날짜를 알려 주시면 예약 도와드릴게요.',
    birthday:
      '{name}님, 생일 진심으로 축하드려요! 행복한 생일 보내시고, 예쁜 네일 하러 놀러 오세요.',
    general: '{name}님, 안녕하세요! 잘 지내시죠? 예약이 필요하시면 언제든 편하게 연락 주세요.',
    confirmation: '{name}님, {date} {time} {service} 예약이 확정되었어요. 그날 뵐게요!',
    reminder:
      '{name}님, {date} {time} {service} 예약 안내드려요. 변경이 필요하시면 미리 연락 부탁드려요.',
    thanks:
      '{name}님, 방문해 주셔서 감사해요! 다음에 또 뵐게요.\n선불권 잔액: {balance}\n스탬프: {stamps}',
    opening:
      '{name}님, 안녕하세요! {date} {time}에 {service} 가능한 자리가 났어요. 예약해 드릴까요?',
  },
  templates: {
    title: '메시지 템플릿',
    add: '새 템플릿',
    edited: '수정함',
    name: '템플릿 이름',
    insert: '{{what}} 넣기',
    insertHint: '아래 항목을 누르면 고객마다 자동으로 채워지는 내용이 들어가요.',
    unknown: '{{placeholder}} 항목은 채울 수 없어요. 지우거나 아래 버튼을 이용해 주세요.',
    preview: '미리보기',
    sampleName: '김지은',
    reset: '기본 문구로 되돌리기',
    wasReset: '기본 문구로 되돌렸어요',
    deleted: '템플릿을 삭제했어요',
  },
  language: {
    title: '메시지 언어',
    same: '앱 언어와 같게',
    hint: '템플릿과 날짜, 금액이 이 언어로 작성돼요. 직접 수정한 문구는 그대로 유지돼요.',
  },
  placeholders: {
    name: '이름',
    date: '날짜',
    time: '시간',
    service: '시술',
    balance: '잔액',
    stamps: '스탬프',
  },
} satisfies TranslationWithoutPlurals<typeof english>;
