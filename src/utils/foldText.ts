import { disassemble } from 'es-hangul';

import { normalizeDigits } from './digits';

const KATAKANA_TO_HIRAGANA = -0x60;
const HANGUL = /[가-힣ㄱ-ㅣ]/;
// Latin accents only: Thai vowels and Japanese voicing marks also combine, but spell other words.
const ACCENTS = /[\u0300-\u036f]/g;
const JOINERS = /[-‐-―−'’`.()·・\u200b]/g;
/** Letters that Unicode does not take apart into a plain letter and a mark. */
const PLAIN_LETTERS: Record<string, string> = { đ: 'd', ð: 'd', ø: 'o', ł: 'l', ı: 'i', ß: 'ss' };

function foldCharacter(character: string): string {
  // Letter by letter, so that 김밙, which a keyboard shows on the way to 김민지, already matches.
  if (HANGUL.test(character)) return disassemble(character);
  const folded = normalizeDigits(character)
    .toLowerCase()
    .normalize('NFD')
    .replace(ACCENTS, '')
    .replace(JOINERS, '')
    .replace(/\s/, ' ')
    .replace(/[ァ-ヶ]/g, (kana) => String.fromCharCode(kana.charCodeAt(0) + KATAKANA_TO_HIRAGANA));
  return PLAIN_LETTERS[folded] ?? folded;
}

// On Hermes each normalisation crosses into the platform, so a character is worked out once.
const foldedCharacters = new Map<string, string>();

function recallFolded(character: string): string {
  let folded = foldedCharacters.get(character);
  if (folded === undefined) foldedCharacters.set(character, (folded = foldCharacter(character)));
  return folded;
}

/**
 * Text for comparing, never for showing. Case, accents, width, the kind of kana and the punctuation
 * inside names make no difference to it.
 */
export const foldText = (text: string): string =>
  text
    .normalize('NFC')
    .replace(/[^a-z\d ]/gu, recallFolded)
    .replace(/ {2,}/g, ' ')
    .trim();
