import type { TranslationWithoutPlurals } from '../../translation';
import type english from '../en/followUps';

export default {
  title: '고객 챙기기',
  groups: {
    overdue: {
      chip: '재방문 대상',
      title: '재방문 대상 고객',
      nobody: '재방문 대상 고객이 없어요.',
    },
    birthdays: {
      chip: '생일',
      title: '다가오는 생일',
      nobody: '{{days}}일 안에 생일인 고객이 없어요.',
    },
    tomorrow: {
      chip: '내일 예약',
      title: '내일 예약 안내',
      nobody: '내일은 예약이 없어요.',
    },
  },
  empty: {
    title: '모두 챙겼어요',
    message: '재방문 대상 고객과 생일, 내일 예약이 여기에 표시돼요.',
  },
  daysOverdue_other: '{{count}}일 지남',
  inDays_other: '{{count}}일 후',
  messagedToday: '오늘 연락함',
  messagedAgo_other: '{{count}}일 전 연락함',
  remind: '안내하기',
  remindName: '{{name}}님에게 안내하기',
  reminded: '안내 완료',
  sendBy: '안내 보내는 방법',
  notification: {
    title: '오늘 챙길 고객',
    overdue_other: '재방문 대상 고객 {{count}}명',
    birthdays_other: '오늘 생일: {{names}}',
  },
  permission: {
    undecided: {
      title: '매일 알림을 받아 보세요',
      message: '{{time}}에 재방문 대상 고객과 생일을 알려 드려요.',
      action: '알림 켜기',
    },
    denied: {
      title: '알림이 꺼져 있어요',
      message: '{{time}} 알림을 받으려면 알림을 허용해 주세요.',
      action: '설정 열기',
    },
  },
  reminder: {
    title: '매일 알림',
    time: '알림 시간',
    on: '알림이 켜져 있어요',
    preview: '오늘의 알림 내용',
    quiet: '오늘은 재방문 대상 고객도, 생일인 고객도 없어요.',
    explanation:
      '챙길 고객이 없는 날에는 알림을 보내지 않아요. Topcoat를 열 때마다 {{days}}일 치 알림이 준비돼요.',
  },
  owed: '미수금',
  channels: {
    sms: '문자',
    share: '공유',
    copy: '복사',
  },
} satisfies TranslationWithoutPlurals<typeof english>;
