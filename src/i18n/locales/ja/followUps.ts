import type { TranslationWithoutPlurals } from '../../translation';
import type english from '../en/followUps';

export default {
  title: 'フォロー',
  groups: {
    overdue: {
      chip: '周期超過',
      title: '来店周期を過ぎたお客様',
      nobody: '来店周期を過ぎたお客様はいません。',
    },
    birthdays: {
      chip: 'お誕生日',
      title: 'もうすぐお誕生日',
      nobody: '{{days}}日以内にお誕生日のお客様はいません。',
    },
    tomorrow: {
      chip: '明日',
      title: '明日の予約のリマインド',
      nobody: '明日の予約はありません。',
    },
  },
  empty: {
    title: 'フォローは完了です',
    message: '来店周期を過ぎたお客様、お誕生日、明日の予約がここに表示されます。',
  },
  daysOverdue_other: '{{count}}日超過',
  inDays_other: '{{count}}日後',
  messagedToday: '今日連絡済み',
  messagedAgo_other: '{{count}}日前に連絡',
  remind: '送る',
  remindName: '{{name}}様にリマインドを送る',
  reminded: '送信済み',
  sendBy: 'リマインドの送り方',
  notification: {
    title: '今日のフォロー',
    overdue_other: '来店周期を過ぎたお客様 {{count}}名',
    birthdays_other: '今日のお誕生日：{{names}}',
  },
  permission: {
    undecided: {
      title: '毎日の通知を受け取る',
      message: '来店周期を過ぎたお客様とお誕生日を{{time}}にお知らせします。',
      action: '通知をオンにする',
    },
    denied: {
      title: '通知がオフです',
      message: '{{time}}のお知らせを受け取るには、通知を許可してください。',
      action: '設定を開く',
    },
  },
  reminder: {
    title: '毎日の通知',
    time: '通知の時刻',
    on: '通知はオンです',
    preview: '今日の通知内容',
    quiet: '今日は来店周期を過ぎたお客様も、お誕生日のお客様もいません。',
    explanation:
      'お知らせする内容がない日は通知しません。Topcoatを開くたびに{{days}}日先までの通知を用意します。',
  },
  owed: '未収金',
  channels: {
    sms: 'SMS',
    share: '共有',
    copy: 'コピー',
  },
} satisfies TranslationWithoutPlurals<typeof english>;
