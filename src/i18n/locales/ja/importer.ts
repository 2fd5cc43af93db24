import type { TranslationWithoutPlurals } from '../../translation';
import type english from '../en/importer';

export default {
  fields: {
    name: '氏名',
    mobile: '携帯電話',
    phone: '電話番号',
    birthday: '誕生日',
    notes: 'メモ',
    tags: 'タグ',
    cautions: '注意事項',
    vip: 'VIP',
    balance: 'プリペイド残高',
    stamps: 'スタンプ',
    lastVisit: '最終来店日',
    givenName: '名',
    middleName: 'ミドルネーム',
    familyName: '姓',
    nickname: 'ニックネーム',
    reading: 'フリガナ',
    givenReading: 'メイ（フリガナ）',
    familyReading: 'セイ（フリガナ）',
    areaCode: '市外局番',
    birthMonth: '誕生月',
    preferences: 'お好み',
    revisitDays: '来店周期',
    noShows: '無断キャンセル',
    doNotPost: '掲載不可',
    tipSizes: 'チップサイズ',
  },
  refusals: {
    tooLarge: 'ファイルが50MBを超えています。写真なしで書き出すか、ファイルを分けてください。',
    tooManyRows: '20,000行を超えています。リストを分けて、順番に取り込んでください。',
    empty: 'お客様が見つかりません。見出しの下にデータがあるか確認してください。',
    oldExcel:
      '古い.xls形式か、パスワード付きのファイルです。パスワードなしの.xlsxかCSVで保存して、選び直してください。',
    damaged: 'ファイルが壊れているか、途中で切れています。保存またはダウンロードし直してください。',
    notAList: 'この形式は取り込めません。Excel（.xlsx）、CSV、vCard（.vcf）で保存してください。',
  },
} satisfies TranslationWithoutPlurals<typeof english>;
