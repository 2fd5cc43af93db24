import { TEXT_LIMITS } from '@/constants/limits';

import { fullNameOf, joinName } from '../cells/names';
import {
  FAX_LABEL,
  isPhonePart,
  isRounded,
  MOBILE_LABEL,
  PHONE_PART_COUNT,
  type PhoneReader,
} from '../cells/phones';
import { isCross, LETTER, meansNothing, oneLine, shortened } from '../cells/text';
import type { Cell, RowReader } from './rowReader';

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

/** The row's phone cells, with the parts of a number in adjacent columns joined into one cell. */
function getPhoneCells(row: RowReader, phones: PhoneReader): Cell[] {
  const pending = [...row.cells('areaCode'), ...row.cells('mobile'), ...row.cells('phone')];
  const cells: Cell[] = [];
  for (let cell = pending.shift(); cell; cell = pending.shift()) {
    const firstColumnIndex = cell.column.at;
    const parts = [cell, ...pending]
      .filter(
        ({ text, column }, index) =>
          column.at === firstColumnIndex + index && isPhonePart(text, index),
      )
      .map(({ text }) => text);
    if (parts.length === PHONE_PART_COUNT) {
      cells.push({ ...cell, text: phones.joinParts(parts, row.text('countryCode')) });
      pending.splice(0, PHONE_PART_COUNT - 1);
    } else if (cell.column.role !== 'areaCode') {
      cells.push(cell);
    }
  }
  return cells;
}

/** Prefers a mobile. Other numbers, and any remark beside a number, go to the notes. */
export function readPhone(row: RowReader, phones: PhoneReader): string | undefined {
  const countryCode = row.text('countryCode');
  const areaCode = row.text('areaCode');
  const found: { number: string; typed: string; isLabelledMobile: boolean }[] = [];
  for (const cell of getPhoneCells(row, phones)) {
    const label = row.labelOf(cell);
    if (FAX_LABEL.test(label)) continue;
    const isLabelledMobile = cell.column.role === 'mobile' || MOBILE_LABEL.test(label);
    for (const typed of cell.text.split(/\n|:::/).map(oneLine)) {
      const lacksAreaCode = areaCode !== '' && /^\d{3,5}[ -]?\d{4}$/.test(typed);
      const nationalText = lacksAreaCode ? `${areaCode} ${typed}` : typed;
      const numbers = phones.numbersIn(phones.addCountryCode(nationalText, countryCode));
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
