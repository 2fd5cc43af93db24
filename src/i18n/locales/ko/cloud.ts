import type { TranslationWithoutPlurals } from '../../translation';
import type english from '../en/cloud';

export default {
  title: '카카오 클라우드',
  notSetUp: '이 버전의 앱에는 클라우드 백업이 설정되어 있지 않아요.',
  inviteToBackUp: '최근 백업 3개를 클라우드에 보관해요. 직접 누르기 전에는 아무것도 올리지 않아요.',
  inviteToRestore: '백업할 때 쓴 계정으로 로그인하세요. 로그인만으로는 아무것도 올라가지 않아요.',
  signIn: '카카오 로그인',
  signOut: '로그아웃',
  signedOut: '로그아웃했어요',
  loading: '클라우드 확인 중…',
  empty: '이 계정에는 아직 백업이 없어요',
  upload: '클라우드에 백업',
  uploaded: '클라우드에 백업했어요',
  latest: '최근: {{date}} · {{size}}',
  latestCopy: '최근 백업 · {{size}}',
  earlierCopy: '이전 백업 · {{size}}',
  conflict: {
    title: '클라우드에 다른 백업이 있어요',
    message:
      '새 휴대폰이라면 먼저 복원하세요. 올리면 이 휴대폰의 데이터가 최근 백업이 되고, 백업은 3개만 남아요.',
    confirm: '그래도 올리기',
    inCloud: '클라우드',
    onDevice: '이 휴대폰',
    restore: '먼저 복원하기',
  },
  delete: {
    action: '클라우드 계정 삭제',
    title: '클라우드 계정을 삭제할까요?',
    message: '클라우드의 백업이 모두 영구 삭제돼요. 이 휴대폰의 데이터와 카카오 계정은 그대로예요.',
    done: '클라우드 계정을 삭제했어요',
  },
  refusals: {
    kakao_unavailable: '지금 카카오가 응답하지 않아요. 나중에 다시 해 보세요.',
    no_backup: '그 백업은 이제 클라우드에 없어요.',
    server_fault: '클라우드에 문제가 생겼어요. 나중에 다시 해 보세요.',
    too_large: '클라우드에 올리기엔 백업이 너무 커요. Google 드라이브나 파일로 저장하세요.',
    too_many_requests: '짧은 시간에 너무 많이 시도했어요. 잠시 후 다시 해 보세요.',
    other: '클라우드에서 거절했어요: {{message}}',
  },
} satisfies TranslationWithoutPlurals<typeof english>;
