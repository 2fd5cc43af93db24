import type { TranslationWithoutPlurals } from '../../translation';
import type english from '../en/backup';

export default {
  title: '백업',
  last: '마지막 백업',
  never: '아직 없어요',
  onPhone: '이 휴대폰: {{onPhone}}',
  count: {
    clients_other: '고객 {{number}}명',
    photos_other: '사진 {{number}}장',
  },
  now: '지금 백업',
  nowCaption:
    '모든 기록과 사진을 파일 하나에 담아요. 남이 볼 수 없는, 이 휴대폰이 아닌 곳에 보관하세요.',
  drive: 'Google 드라이브',
  driveDetail: '공유 화면에서 드라이브를 선택하세요',
  file: '파일로 저장',
  fileDetail: '저장하거나 보낼 수 있어요. 오프라인에서도 돼요.',
  saved: {
    title: '저장하셨나요?',
    message:
      '파일이 어디로 갔는지 Topcoat는 알 수 없어요. 저장하거나 보낸 경우에만 백업으로 기록해요.',
    yes: '네, 저장했어요',
    no: '아직이요',
  },
  done: '백업했어요',
  keepOpen: '끝날 때까지 Topcoat를 열어 두세요.',
  steps: {
    collecting: '데이터 모으는 중',
    packing: '백업 파일 만드는 중',
    connecting: '연결 중',
    uploading: '올리는 중',
    downloading: '내려받는 중',
    unpacking: '백업 여는 중',
    checking: '내용 확인 중',
    restoring: '복원 중',
  },
  nudge: {
    title: '백업할 때가 됐어요',
    since: '{{date}} 이후 기록은 이 휴대폰에만 있어요.',
    never: '기록이 이 휴대폰에만 있어요.',
  },
  restore: {
    action: '복원',
    title: '백업 복원',
    detail: '파일, 클라우드, 자동 사본에서',
    intro: '바꾸기 전에 백업 내용을 먼저 보여 드려요.',
    fromFile: '파일 또는 Google 드라이브',
    choose: '백업 파일 선택',
    chooseDetail: '이름이 “topcoat”로 시작하는 zip 파일',
    done: '복원했어요',
    undone: '복원 전으로 되돌렸어요',
  },
  preview: {
    title: '이 백업을 복원할까요?',
    rescuedTitle: '살릴 수 있는 기록',
    compare: '지금은 {{now}}, 이 백업에는 {{backup}}명',
    now: '지금',
    after: '복원 후',
    kinds: {
      clients: '고객',
      bookings: '예약',
      payments: '결제',
      photos: '사진',
    },
    replaces:
      'Topcoat의 모든 데이터가 바뀌어요. 지금 데이터는 이 휴대폰에 30일간 보관되어 되돌릴 수 있어요.',
    replace: '이 백업으로 바꾸기',
    lostRecords:
      '일부를 읽지 못해 기록이 빠지거나 합계가 다를 수 있어요. 최근 사본이나 백업이 더 온전할 수 있어요.',
    lostSettings:
      '설정을 읽지 못했어요. 금액은 {{currency}} 기준으로 표시되니 복원 후 설정을 확인하세요.',
    filledIn:
      '손상된 부분은 {{date}}의 자동 사본에서 가져왔어요. 그 뒤에 입력한 내용을 확인해 주세요.',
  },
  copies: {
    title: '이 휴대폰의 사본',
    caption: '매일 자동으로 만들어져요. 휴대폰을 잃어버리면 함께 사라지니 백업도 해 두세요.',
    daily: '자동 사본',
    replaced: '복원 전',
    unopened: '열리지 않던 데이터',
  },
  recovery: {
    title: '데이터를 열지 못했어요',
    nothingErased: '아무것도 지우지 않았어요',
    unreadable:
      '휴대폰 저장소가 응답하지 않아요. 공간을 비우거나 휴대폰을 다시 켜면 해결될 때가 많아요.',
    damaged:
      '이 휴대폰에 저장된 데이터 일부가 손상됐어요. 읽을 수 있는 기록을 살려 보세요. 바꾸기 전에 결과를 먼저 보여 드려요.',
    newer: '더 높은 버전의 Topcoat에서 저장한 데이터예요. 앱을 업데이트하면 그대로 열려요.',
    stillFailing: '여전히 열리지 않아요.',
    others: '다른 방법',
    othersCaption: '어떤 방법이든 지금 저장된 데이터는 먼저 따로 보관해요.',
    rescue: '읽을 수 있는 기록 살리기',
    rescueDetail: '백업이 없어도 돼요',
    restoreDetail: '파일, Google 드라이브, 카카오 클라우드에서',
    empty: '빈 상태로 새로 시작',
    emptyTitle: '새로 시작할까요?',
    emptyMessage:
      '고객과 예약이 없는 상태로 열려요. 열리지 않던 데이터는 이 휴대폰의 “백업 복원”에 남아 있어요.',
    emptyConfirm: '새로 시작',
    loseTitle: '사본 없이 바꿀까요?',
    loseConfirm: '바꾸기',
  },
  problems: {
    notSetAside:
      '저장된 데이터 일부를 읽을 수 없어 따로 보관하지 못해요. 계속하면 그 부분은 영영 사라져요. 먼저 휴대폰을 다시 켜 보세요.',
    foreign: 'Topcoat 백업 파일이 아니에요. 바뀐 것은 없어요.',
    truncated: '파일이 중간에 잘렸어요. 다시 내려받거나 복사해 주세요. 바뀐 것은 없어요.',
    altered: '손상되었거나 수정된 백업이에요. 다른 백업을 써 보세요. 바뀐 것은 없어요.',
    newer: '더 높은 버전의 Topcoat에서 만든 백업이에요. 앱을 업데이트한 뒤 복원하세요.',
    unsafePath: '폴더 밖에 파일을 쓰려는 zip이라 열지 않았어요.',
    locked: '암호가 걸린 zip이에요. 암호 없이 다시 압축해 주세요.',
    several: '이 zip에는 백업이 여러 개 들어 있어요. 원하는 하나만 압축해 주세요.',
    tooLarge: '백업 또는 그 안의 파일이 한도({{size}})를 넘어요.',
    tooManyFiles: '백업의 파일 수가 한도({{limit}}개)를 넘어요.',
    noSpace: '휴대폰 공간이 부족해요. {{size}} 이상 비운 뒤 다시 해 보세요.',
    notStored: '복원한 데이터를 저장하지 못했어요. 공간을 비우거나 휴대폰을 다시 켠 뒤 해 보세요.',
    nothingReadable: '읽을 수 있는 기록이 없어요. 바뀐 것은 없어요.',
    offline: '오프라인이에요 — 나중에 다시 해 보세요',
    signedOut: '카카오로 다시 로그인해 주세요.',
    loginFailed: '카카오 로그인에 실패했어요. 다시 해 보세요.',
  },
  invalidRows: {
    title: '손상된 기록 {{number}}건',
    message: '손상된 부분은 이 백업에서 복원할 수 없어요. 나머지는 모두 복원돼요.',
    clients: '확인할 고객: {{names}}',
  },
} satisfies TranslationWithoutPlurals<typeof english>;
