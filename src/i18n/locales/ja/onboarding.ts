import type { TranslationWithoutPlurals } from '../../translation';
import type english from '../en/onboarding';

export default {
  tagline: 'カルテも予約も売上も、スマホひとつで。登録は不要です。',
  basics: '基本設定',
  hours: '営業時間',
  hoursQuestion: '営業時間を教えてください',
  finish: 'サロンをはじめる',
  restore: 'バックアップから復元',
  stockPresets: {
    basicGel: 'ワンカラージェル',
    gelArt: 'ジェルアート',
    extension: '長さ出し',
    care: 'ネイルケア',
    removal: 'ジェルオフ',
    pedicure: 'フットネイル',
  },
} satisfies TranslationWithoutPlurals<typeof english>;
