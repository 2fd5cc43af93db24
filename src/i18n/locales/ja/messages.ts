import type { TranslationWithoutPlurals } from '../../translation';
import type english from '../en/messages';

export default {
  to: '{{name}}様へメッセージ',
  action: 'メッセージ',
  text: '本文',
  toPhone: 'SMSの宛先：{{phone}}',
  noPhone: '電話番号が未登録です。チャットアプリに共有するか、コピーしてください。',
  noSms: 'この端末ではSMSを送れません。共有かコピーをお使いください。',
  copied: 'コピーしました。チャットに貼り付けてください。',
  blank: '{{placeholder}}に入れる予約がありません。書き換えるか削除してください。',
  anyService: 'ネイル',
  send: {
    sms: 'SMSで送る',
    share: '共有',
    copy: 'コピー',
  },
  kinds: {
    revisit: '再来店のご案内',
    birthday: 'お誕生日',
    general: 'ごあいさつ',
    confirmation: '予約確定',
    reminder: 'リマインド',
    thanks: 'お礼',
    opening: '空きのご案内',
  },
  stock: {
    revisit:
      '{name}様、こんにちは。そろそろ付け替えの時期ですが、お爪の調子はいかがですか？ご都合のよい日をお知らせいただければ、ご予約をお取りします。',
    birthday:
      '{name}様、お誕生日おめでとうございます！素敵な一年になりますように。またお会いできるのを楽しみにしております。',
    general: '{name}様、こんにちは。お変わりありませんか？ご予約はいつでもお気軽にご連絡ください。',
    confirmation:
      '{name}様、{date} {time}より{service}のご予約を承りました。ご来店をお待ちしております。',
    reminder:
      '{name}様、{date} {time}より{service}のご予約をいただいております。ご変更の際はお早めにご連絡ください。',
    thanks:
      '{name}様、ご来店ありがとうございました。またのお越しをお待ちしております。\nプリペイド残高：{balance}\nスタンプ：{stamps}',
    opening:
      '{name}様、こんにちは。{date} {time}に{service}の空きが出ました。ご都合はいかがでしょうか？',
  },
  templates: {
    title: 'メッセージ定型文',
    add: '定型文を追加',
    edited: '編集済み',
    name: '定型文の名前',
    insert: '{{what}}を挿入',
    insertHint: '下の項目をタップすると、お客様ごとに自動で入る内容を挿入できます。',
    unknown: '{{placeholder}}は自動で入力できません。削除するか、下のボタンをお使いください。',
    preview: 'プレビュー',
    sampleName: '佐藤',
    reset: '元の文面に戻す',
    wasReset: '元の文面に戻しました',
    deleted: '定型文を削除しました',
  },
  language: {
    title: 'メッセージの言語',
    same: 'アプリと同じ',
    hint: '定型文・日付・金額がこの言語になります。編集した文面はそのまま残ります。',
  },
  placeholders: {
    name: 'お名前',
    date: '日付',
    time: '時刻',
    service: 'メニュー',
    balance: '残高',
    stamps: 'スタンプ',
  },
} satisfies TranslationWithoutPlurals<typeof english>;
