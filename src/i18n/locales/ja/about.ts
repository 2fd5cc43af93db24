import type { TranslationWithoutPlurals } from '../../translation';
import type english from '../en/about';

export default {
  version: 'バージョン {{version}}',
  privacy: 'プライバシー',
  licences: 'オープンソースライセンス',
  device: {
    title: '記録はこの端末に保存されます',
    detail: '登録も広告もありません。端末自体のバックアップにはデータが含まれる場合があります。',
  },
  backups: {
    title: 'バックアップは選んだ場所にだけ送られます',
    detail:
      'バックアップにはカルテと写真が含まれ、パスワードはありません。Kakaoクラウドを使うと、アカウントを削除するまでKakaoの会員番号と直近3件がサーバーに保管されます。',
  },
  analytics: {
    title: '利用状況はオンにした場合だけ送信されます',
    detail:
      '画面表示・お会計・バックアップ・エラーの回数のみで、個人は特定されません。保管期間は90日です。',
  },
  photos: {
    title: '写真に位置情報は残りません',
    detail: '追加時に取り除かれるので、投稿しても住所は伝わりません。',
  },
} satisfies TranslationWithoutPlurals<typeof english>;
