import type { TranslationWithoutPlurals } from '../../translation';
import type english from '../en/cloud';

export default {
  title: 'Kakaoクラウド',
  notSetUp: 'このバージョンのアプリでは、クラウドバックアップは設定されていません。',
  inviteToBackUp:
    '最新3件のバックアップをクラウドに保管します。操作するまで何もアップロードしません。',
  inviteToRestore:
    'バックアップしたアカウントでログインしてください。ログインだけでは何もアップロードされません。',
  signIn: 'Kakaoでログイン',
  signOut: 'ログアウト',
  signedOut: 'ログアウトしました',
  loading: 'クラウドを確認中…',
  empty: 'このアカウントにはまだバックアップがありません',
  upload: 'クラウドにバックアップ',
  uploaded: 'クラウドにバックアップしました',
  latest: '最新：{{date}} · {{size}}',
  latestCopy: '最新のバックアップ · {{size}}',
  earlierCopy: '以前のバックアップ · {{size}}',
  conflict: {
    title: 'クラウドに別のバックアップがあります',
    message:
      '新しい端末なら、先に復元してください。アップロードするとこの端末のデータが最新になり、残るのは3件だけです。',
    confirm: 'このままアップロード',
    inCloud: 'クラウド',
    onDevice: 'この端末',
    restore: '先に復元する',
  },
  delete: {
    action: 'クラウドアカウントを削除',
    title: 'クラウドアカウントを削除しますか？',
    message:
      'クラウドのバックアップはすべて完全に削除されます。この端末のデータとKakaoアカウントは残ります。',
    done: 'クラウドアカウントを削除しました',
  },
  refusals: {
    kakao_unavailable: '現在Kakaoが応答していません。あとでお試しください。',
    no_backup: 'そのバックアップはもうクラウドにありません。',
    server_fault: 'クラウドで問題が発生しました。あとでお試しください。',
    too_large: 'クラウドには大きすぎます。Google ドライブかファイルに保存してください。',
    too_many_requests: '短時間に操作が集中しました。少し待ってからお試しください。',
    other: 'クラウドに拒否されました：{{message}}',
  },
} satisfies TranslationWithoutPlurals<typeof english>;
