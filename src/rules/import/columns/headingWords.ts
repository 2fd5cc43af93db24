import type { ColumnRole } from '@/types/import';

/** A given name when there is a column of family names beside it, and otherwise the whole name. */
export const PLAIN_NAME = 'name, names, 이름, 名前, tên, ชื่อ, nome';

export const VIETNAMESE_FAMILY_NAME = 'họ, họ đệm, họ lót, họ và tên đệm, họ tên đệm, họ và đệm';

/** Whole headings. Case, accents, spaces, punctuation, digits and `FILLER` make no difference. */
export const HEADINGS: Record<ColumnRole, string> = {
  name: `${PLAIN_NAME}, full name, display name, contact name, name and surname, first and last name,
    성명, 성함, 고객명, 회원명, 예약자, 예약자명, 손님, 氏名, お名前, 姓名, 顧客名, お客様名, 会員名, 漢字,
    họ tên, họ và tên, tên đầy đủ, ชื่อ-นามสกุล, ชื่อ-สกุล, ชื่อและนามสกุล, ชื่อเต็ม,
    nome completo, nome e sobrenome`,
  givenName:
    'first name, first, given name, forename, fname, 名, ชื่อจริง, primeiro nome, nome próprio',
  middleName:
    'middle name, additional name, 중간 이름, ミドルネーム, tên đệm, tên lót, nome do meio, segundo nome',
  familyName: `last name, last, surname, family name, lname, 성, 姓, 氏, 名字, 苗字,
    ${VIETNAMESE_FAMILY_NAME}, นามสกุล, สกุล, sobrenome, último nome`,
  nickname: `nickname, preferred name, 별명, 애칭, 닉네임, ニックネーム, 愛称, biệt danh, tên gọi,
    tên thường gọi, ชื่อเล่น, apelido`,
  reading: `reading, furigana, kana, yomi, yomi name, phonetic name, pronunciation, 읽는 법, 발음,
    フリガナ, カナ, よみ, 読み, よみがな, 読み仮名, 読み方, 氏名カナ, カナ氏名, 名前カナ, お名前カナ, 顧客名カナ,
    お客様名カナ, 氏名フリガナ, 名前フリガナ, お名前フリガナ, cách đọc, คำอ่าน, pronúncia`,
  givenReading: 'phonetic first name, given name yomi, given yomi, メイ, 名カナ, 名フリガナ',
  familyReading: 'phonetic last name, family name yomi, surname yomi, セイ, 姓カナ, 姓フリガナ',
  mobile: `mobile, mobile phone, mob, cell, cell phone, whatsapp, whats, wpp, zap, zalo,
    휴대폰, 휴대전화, 핸드폰, 폰, hp, 携帯, 携帯電話, di động, điện thoại di động, đtdđ,
    มือถือ, เบอร์มือถือ, โทรศัพท์มือถือ, celular, cel, telemóvel, telefone celular`,
  phone: `phone, phones, telephone, tel, ph, phone value, primary phone, home phone, work phone,
    business phone, other phone, day phone, night phone, landline, contact number, contact no,
    전화, 연락처, 집 전화, 電話, 連絡先, 自宅電話, 固定電話, điện thoại, số điện thoại, sđt, đt, số đt,
    โทร, โทรศัพท์, เบอร์, เบอร์โทร, เบอร์โทรศัพท์, เบอร์ติดต่อ, telefone, telefones, fone, telefone fixo`,
  countryCode: `country code, mobile country code, phone country code, country calling code,
    calling code, dial code, dialing code, dialling code, 국가번호, 국가 코드, 国番号, 国コード,
    mã quốc gia, รหัสประเทศ, ddi, código do país`,
  areaCode: 'area code, ddd, 지역번호, 市外局番, mã vùng',
  birthday: `birthday, birthdate, date of birth, dob, bday, birth, born, 생일, 생년월일, 誕生日, お誕生日,
    生年月日, ngày sinh, sinh nhật, ngày sinh nhật, ngày tháng năm sinh, วันเกิด, วันเดือนปีเกิด, วดป เกิด,
    aniversário, niver, nascimento, nasc, data de nascimento, data nasc, data de nasc, dt nasc`,
  birthMonth: 'birth month, birthday month, 생월, 誕生月, tháng sinh, เดือนเกิด, mês de aniversário',
  notes: `notes, note, memo, comments, comment, remarks, description, 메모, 비고, 특이사항, 참고,
    メモ, 備考, 備考欄, 特記事項, コメント, ghi chú, หมายเหตุ, บันทึก, โน้ต,
    observações, observação, obs, notas, anotações, comentários`,
  preferences:
    'preferences, preference, likes, 취향, 선호, 선호사항, 好み, お好み, sở thích, ความชอบ, preferências',
  tags: `tags, tag, labels, groups, group, group membership, categories, category, styles, style,
    favourite styles, favorite styles, tier, 태그, 그룹, 그룹명, 등급, 분류, 스타일, 선호 스타일, タグ, グループ, 分類,
    ランク, 好きなデザイン, nhãn, thẻ, nhóm, hạng, phân loại, แท็ก, กลุ่ม, ระดับ, สไตล์,
    etiquetas, marcadores, grupo, categoria, categorias, estilos`,
  cautions: `cautions, caution, allergies, allergy, alerts, alert, staff alert, warnings, medical notes,
    주의, 주의사항, 알레르기, 알러지, 注意, 注意事項, 注意点, アレルギー, lưu ý, chú ý, dị ứng,
    ข้อควรระวัง, อาการแพ้, ประวัติการแพ้, cuidados, alertas, atenção, alergia, alergias, restrições`,
  vip: 'vip, is vip, vip 여부, วีไอพี',
  balance: `balance, opening balance, prepaid, prepaid balance, credit, store credit, account credit,
    credit balance, wallet, wallet balance, 잔액, 선불권, 선불금, 선불 잔액, 선불권 잔액, 정액권, 정액권 잔액,
    회원권 잔액, 충전 잔액, 예치금, 잔여 금액, 残高, プリペイド残高, チャージ残高, 前受金, số dư, số dư trả trước,
    số dư thẻ, trả trước, ยอดคงเหลือ, ยอดเงินคงเหลือ, คงเหลือ, เครดิต, เครดิตคงเหลือ,
    saldo, saldo inicial, saldo pré-pago, crédito, créditos`,
  stamps: `stamps, stamp, stamp count, loyalty stamps, punches, 스탬프, 스탬프 수, 도장, スタンプ, スタンプ数,
    tem, số tem, dấu, tem tích điểm, แสตมป์, จำนวนแสตมป์, selos, carimbos`,
  lastVisit: `last visit, last visited, last visit date, last appointment, last appt, last booking,
    last seen, 최근 방문, 최근 방문일, 마지막 방문, 마지막 방문일, 최종 방문일, 최근 시술일, 最終来店, 最終来店日,
    前回来店日, 最終利用日, lần cuối, lần đến cuối, lần ghé cuối, lần đến gần nhất, ngày giao dịch cuối,
    มาล่าสุด, มาครั้งล่าสุด, ใช้บริการล่าสุด, última visita, último atendimento, último agendamento`,
  revisitDays: `revisit days, revisit interval, 재방문 주기, 来店周期, chu kỳ quay lại, รอบกลับมา,
    intervalo de retorno`,
  noShows:
    'no-shows, no-show count, 노쇼, 노쇼 횟수, 無断キャンセル, số lần không đến, ไม่มาตามนัด, faltas',
  doNotPost: `do not post, 게시 금지, 사진 게시 금지, 掲載不可, 写真掲載NG, không đăng ảnh, ห้ามโพสต์,
    ห้ามโพสต์รูป, não publicar, não postar`,
};

/** A name only when no other column is, since it may as well head a number or a title. */
export const CLIENT = `client, customer, member, guest, 고객, 회원, 顧客, お客様, お客さま, 会員,
  khách hàng, khách, ลูกค้า, cliente`;

/** Left out of a heading that is not known with it: "Nome do cliente" is "Nome". */
export const FILLER = `do cliente, da cliente, clients, customers, ${CLIENT}, number, 번호, 番号, kh`;

/** Looked for inside headings, when no heading is known as a whole for that role. */
export const HEADING_PARTS: Partial<Record<ColumnRole, string>> = {
  reading: 'フリガナ, カナ',
  mobile: 'mobile, cell phone, celular, whatsapp, 휴대, 핸드폰, 携帯, di động, มือถือ',
  phone: 'phone, telefone, 전화, 연락처, 電話, điện thoại, sđt, โทร',
  birthday:
    'birth, 생일, 생년월일, 誕生日, 生年月日, ngày sinh, sinh nhật, เกิด, nascimento, aniversário',
  lastVisit: `last visit, last appointment, 최근 방문, 마지막 방문, 最終来店, gần nhất, ล่าสุด,
    última visita, último atendimento`,
  cautions: 'allerg, 알레르기, 알러지, アレルギー, dị ứng, แพ้, alergia',
  notes: 'note, memo, comment, 메모, メモ, 備考, ghi chú, หมายเหตุ, observaç',
  name: 'name, 이름, 성명, 고객명, 氏名, 名前, họ tên, tên khách, ชื่อ, nome',
};

/** Whole headings that name a further phone column, provided that its values are phone numbers. */
export const PHONE_LOCATIONS = `home, work, day, night, evening, other, 집, 자택, 회사, 직장, 自宅, 勤務先,
  会社電話, nhà, cơ quan, บ้าน, ที่ทำงาน, casa, residencial, comercial, fixo`;

/** A heading with one of these is about someone or something else, or counts in thousands. */
export const OTHER_SUBJECTS = `fax, emergency, staff, employee, company, organization, business,
  assistant, manager, referr, service, location, user, file, maiden, phonetic, yomi, prefix, suffix,
  type, label, status, opt in, accepts, marketing, verified, country, code, carrier, place, birth year,
  year of, owed, due, outstanding, 담당, 추천, 수신, 동의, 구분, 미수, 만원, 천원, 担当, 紹介, 緊急, 会社, 千円,
  nhân viên, công nợ, nghìn, ngàn, ช่าง, คำนำหน้า, โทรสาร, ค้าง, profissional, empresa, devedor`;
