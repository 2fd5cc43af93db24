import type { TranslationWithoutPlurals } from '../../translation';
import type english from '../en/photos';

export default {
  add: '写真を追加',
  camera: '写真を撮る',
  library: 'ライブラリから選ぶ',
  noLocation: '写真は位置情報を除いて保存されます。',
  openSettings: '設定を開く',
  cameraDenied: {
    title: 'カメラへのアクセスがオフです',
    message: '設定でTopcoatにカメラの使用を許可してください。写真なしで続けることもできます。',
  },
  libraryDenied: {
    title: '写真へのアクセスがオフです',
    message: '設定でTopcoatに写真へのアクセスを許可してください。写真なしで続けることもできます。',
  },
  noCamera: {
    title: 'カメラアプリが見つかりません',
    message: 'ライブラリから写真を選んでください。',
  },
  unreadable: {
    title: 'このファイルは写真ではありません',
    message: '破損しているか、別の種類のファイルのようです。ほかの写真を選んでください。',
  },
  recovered: {
    portfolio: '先ほど撮った写真を作品集に保存しました。',
    client: '先ほど撮った写真をお客様のカルテに保存しました。',
  },
  view: '見る',
  missing: 'この写真のファイルが端末にありません。',
} satisfies TranslationWithoutPlurals<typeof english>;
