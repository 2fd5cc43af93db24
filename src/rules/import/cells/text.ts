import { foldText } from '@/utils/foldText';

// Colour codes, control characters, and the invisible marks that phones put around a copied number.
// eslint-disable-next-line no-control-regex
const UNSEEN = /\x1b\[[\d;]*m|[\0-\x08\x0b-\x1f\x7f\u200b\u200e\u200f\u202a-\u202e\u2060\ufeff]/g;
const COMBINING = /[\u0300-\u036f]|[\u1100-\u11ff]|[\u3099\u309a]/;
/** Spreadsheets keep a cell as text by writing `'+1 201…` or `="0102…"`. */
const TEXT_GUARD = /^'(?=['=+\-@＝＋－＠]|[\d(][\d ()./-]*$)|^="([^"]*)"$/;
const DASHES = /^[-–—ー－]*$/;

export const LETTER = /\p{L}/u;

/** A cell as she sees it in her spreadsheet. Dashes alone mean that it is empty. */
export function cleanCell(cell = ''): string {
  if (cell === '') return cell;
  const text = cell.replace(UNSEEN, '').trim().replace(TEXT_GUARD, '$1');
  if (DASHES.test(text)) return '';
  return COMBINING.test(text) ? text.normalize('NFC') : text;
}

export const oneLine = (text: string): string => text.replace(/\s+/g, ' ').trim();

export const shortened = (text: string, limit: number): string =>
  text.length <= limit ? text : `${text.slice(0, limit - 1).replace(/[\ud800-\udbff]$/, '')}…`;

const LONGEST_ANSWER = 16;

function isOneOf(words: string) {
  const known = new Set(words.split(', ').map(foldText));
  return (text: string) => text.length <= LONGEST_ANSWER && known.has(foldText(text));
}

/** What people write where there is no value, or where the answer is no. */
export const meansNothing = isOneOf(
  ', ?, 0, ×, ✗, ❌, ☐, n, no, none, false, null, n/a, #n/a, na, nan, nil, unknown, not provided, ' +
    '없음, 모름, 무, 아니오, 아니요, 미입력, 미등록, なし, 無, 無し, 特になし, 不明, 未登録, いいえ, ' +
    'không, ko, không có, chưa có, ไม่, ไม่มี, ไม่ใช่, ไม่ระบุ, ไม่ทราบ, ' +
    'não, não tem, não informado, nenhum, nenhuma, falso',
);

export const meansYes = isOneOf(
  '1, y, yes, true, v, o, *, ○, ◯, 〇, ◎, ●, ★, ☆, ⭐, ⭐️, ✓, ✔, ✔️, ☑, ✅, ' +
    '예, 네, 유, 있음, ㅇ, はい, 有, あり, có, ใช่, มี, s, sim, verdadeiro',
);

/** An X is a tick in most places, and the opposite of O in Korea and Japan. */
export const isCross = (text: string): boolean => /^[xXｘＸ]$/.test(text);
