import { TEXT_LIMITS } from '@/constants/limits';

import { fullNameOf, joinName } from '../cells/names';
import { FAX_LABEL, isRounded, MOBILE_LABEL, type PhoneReader } from '../cells/phones';
import { isCross, LETTER, meansNothing, oneLine, shortened } from '../cells/text';
import type { RowReader } from './rowReader';

function fitted(row: RowReader, field: 'name' | 'reading', text: string): string {
  if (text.length > TEXT_LIMITS.name) row.reject(field, 'tooLong', text);
  return shortened(text, TEXT_LIMITS.name);
}

/** A nickname stands in for a missing name or a missing reading, and otherwise goes to the notes. */
export function readNames(row: RowReader, isVietnamese: boolean) {
  const parts = {
    given: row.text('givenName'),
    middle: row.text('middleName'),
    family: row.text('familyName'),
  };
  const sounded =
    oneLine(row.text('reading')) ||
    joinName({ given: row.text('givenReading'), family: row.text('familyReading') });
  const [name = '', reading, nickname] = [
    fullNameOf(row.text('name'), parts, isVietnamese),
    /[\uff66-\uff9f]/.test(sounded) ? sounded.normalize('NFKC') : sounded,
    oneLine(row.text('nickname')),
  ].filter(Boolean);
  if (nickname) row.keep('nickname', nickname);
  return { name: fitted(row, 'name', name), reading: reading && fitted(row, 'reading', reading) };
}

/** Her mobile if she has one. Other numbers, and any remark beside a number, go to the notes. */
export function readPhone(row: RowReader, phones: PhoneReader): string | undefined {
  const areaCode = row.text('areaCode');
  const found: { number: string; typed: string; isLabelledMobile: boolean }[] = [];
  for (const cell of [...row.cells('mobile'), ...row.cells('phone')]) {
    const label = row.labelOf(cell);
    if (FAX_LABEL.test(label)) continue;
    const isLabelledMobile = cell.column.role === 'mobile' || MOBILE_LABEL.test(label);
    for (const typed of cell.text.split(/\n|:::/).map(oneLine)) {
      const lacksAreaCode = areaCode !== '' && /^\d{3,5}[ -]?\d{4}$/.test(typed);
      const numbers = phones.numbersIn(lacksAreaCode ? `${areaCode} ${typed}` : typed);
      found.push(...numbers.map((number) => ({ number, typed, isLabelledMobile })));
      if (numbers.length > 0 || meansNothing(typed) || isCross(typed)) continue;
      row.reject('phone', isRounded(typed) ? 'rounded' : 'invalidPhone', typed);
    }
  }

  const labelled = found.filter(({ isLabelledMobile }) => isLabelledMobile);
  const rivals = labelled.length > 0 ? labelled : found;
  const mobile =
    rivals.length > 1 ? rivals.find(({ number }) => phones.isMobile(number)) : undefined;
  const phone = (mobile ?? rivals[0])?.number;
  for (const { number, typed } of found) {
    if (LETTER.test(typed.replace(/ー|\de\+?\d+$/gi, ''))) row.keep('phone', typed);
    else if (phone && !phones.areSame(number, phone)) row.keep('phone', number);
  }
  return phone;
}
