import type { TranslationWithoutPlurals } from '../../translation';
import type english from '../en/backup';

export default {
  title: 'バックアップ',
  last: '最後のバックアップ',
  never: 'まだありません',
  onPhone: 'この端末：{{onPhone}}',
  count: {
    clients_other: 'お客様{{number}}名',
    photos_other: '写真{{number}}枚',
  },
  now: '今すぐバックアップ',
  nowCaption:
    'すべての記録と写真を1つのファイルにまとめます。この端末以外の、ほかの人に見られない場所に保管してください。',
  drive: 'Google ドライブ',
  driveDetail: '共有画面でドライブを選んでください',
  file: 'ファイルに保存',
  fileDetail: '保存も送信もできます。オフラインでも使えます。',
  saved: {
    title: '保存できましたか？',
    message:
      'Topcoatではファイルの行き先を確認できません。保存または送信した場合のみ、バックアップとして記録します。',
    yes: '保存しました',
    no: 'まだです',
  },
  done: 'バックアップしました',
  keepOpen: '終わるまでTopcoatを開いたままにしてください。',
  steps: {
    collecting: 'データを集めています',
    packing: 'ファイルを作成中',
    connecting: '接続中',
    uploading: 'アップロード中',
    downloading: 'ダウンロード中',
    unpacking: 'ファイルを開いています',
    checking: '内容を確認中',
    restoring: '復元中',
  },
  nudge: {
    title: 'そろそろバックアップを',
    since: '{{date}}以降の記録はこの端末にしかありません。',
    never: '記録はこの端末にしかありません。',
  },
  restore: {
    action: '復元',
    title: 'バックアップから復元',
    detail: 'ファイル、クラウド、毎日のコピーから',
    intro: '置き換える前に、バックアップの内容を確認できます。',
    fromFile: 'ファイル・Google ドライブ',
    choose: 'バックアップファイルを選ぶ',
    chooseDetail: '名前が「topcoat」で始まるzipファイル',
    done: '復元しました',
    undone: '復元を取り消しました',
  },
  preview: {
    title: 'この内容で復元しますか？',
    rescuedTitle: '取り出せた記録',
    compare: '現在は{{now}}、このバックアップは{{backup}}名',
    now: '現在',
    after: '復元後',
    kinds: {
      clients: 'お客様',
      bookings: '予約',
      payments: 'お会計',
      photos: '写真',
    },
    replaces:
      'Topcoatのデータがすべて置き換わります。現在のデータはこの端末に30日間残るので、元に戻せます。',
    replace: 'データを置き換える',
    lostRecords:
      '一部を読み取れなかったため、記録が欠けたり合計が合わなかったりする場合があります。最近のコピーやバックアップのほうが揃っているかもしれません。',
    lostSettings:
      '設定を読み取れませんでした。金額は{{currency}}で表示されます。復元後に設定を確認してください。',
    filledIn:
      '壊れた部分は{{date}}のコピーから補いました。それ以降に入力した内容を確認してください。',
  },
  copies: {
    title: 'この端末のコピー',
    caption: '自動で作成されます。端末をなくすと消えるので、バックアップも取ってください。',
    daily: '毎日のコピー',
    replaced: '復元前',
    unopened: '開けなかったデータ',
  },
  recovery: {
    title: 'データを開けませんでした',
    nothingErased: '何も消去していません',
    unreadable:
      '端末のストレージが応答しません。空き容量を増やすか、再起動すると直ることがあります。',
    damaged:
      'この端末のデータの一部が壊れています。読める記録を取り出してください。置き換える前に結果を確認できます。',
    newer:
      '新しいバージョンのTopcoatで保存されたデータです。アプリを更新すれば、そのまま開けます。',
    stillFailing: 'まだ開けません。',
    others: 'その他の方法',
    othersCaption: 'どの方法でも、今あるデータは先に別の場所へ保管します。',
    rescue: '読める記録を取り出す',
    rescueDetail: 'バックアップは不要です',
    restoreDetail: 'ファイル、Google ドライブ、Kakaoクラウドから',
    empty: '空の状態で始める',
    emptyTitle: '最初から始めますか？',
    emptyMessage:
      'お客様も予約もない状態で開きます。開けなかったデータは、この端末の「バックアップから復元」に残ります。',
    emptyConfirm: '最初から始める',
    loseTitle: 'コピーなしで置き換えますか？',
    loseConfirm: '置き換える',
  },
  problems: {
    notSetAside:
      'データの一部を読み取れず、保管できません。続けると、その部分は完全に失われます。先に端末の再起動をお試しください。',
    foreign: 'Topcoatのバックアップではありません。何も変更していません。',
    truncated:
      'ファイルが途中で切れています。もう一度ダウンロードかコピーをしてください。何も変更していません。',
    altered:
      'このバックアップは壊れているか、編集されています。別のものをお試しください。何も変更していません。',
    newer: '新しいバージョンのTopcoatのバックアップです。アプリを更新してから復元してください。',
    unsafePath: 'フォルダの外にファイルを置こうとするzipのため、開きませんでした。',
    locked: 'パスワード付きのzipです。パスワードなしで圧縮し直してください。',
    several: 'このzipには複数のバックアップが入っています。1つだけ圧縮してください。',
    tooLarge: 'バックアップまたは中のファイルが上限（{{size}}）を超えています。',
    tooManyFiles: 'ファイル数が上限（{{limit}}個）を超えています。',
    noSpace: '空き容量が足りません。{{size}}以上空けてからやり直してください。',
    notStored:
      '復元したデータを保存できませんでした。空き容量を増やすか再起動して、やり直してください。',
    nothingReadable: '読み取れる記録がありませんでした。何も変更していません。',
    offline: 'オフラインです — あとでお試しください',
    signedOut: 'もう一度Kakaoでログインしてください。',
    loginFailed: 'Kakaoにログインできませんでした。もう一度お試しください。',
  },
  invalidRows: {
    title: '壊れている記録：{{number}}件',
    message: '壊れた部分はこのバックアップから復元できません。それ以外はすべて復元できます。',
    clients: '確認が必要なお客様：{{names}}',
  },
} satisfies TranslationWithoutPlurals<typeof english>;
