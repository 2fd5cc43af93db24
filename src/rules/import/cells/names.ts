import { oneLine } from './text';

const KOREAN = /^[가-힣]+$/;
const JAPANESE = /^[\u3005-\u30ff\u3400-\u9fff\uf900-\ufaff\uff66-\uff9f\ud840-\ud87f]/;
const LONGEST_KOREAN_SURNAME = 2;

export interface NameParts {
  given: string;
  middle?: string;
  family: string;
}

/** In the order that the name's script uses. Vietnamese shares its script, so it has to be said. */
export function joinName({ given, middle = '', family }: NameParts, isVietnamese = false): string {
  if (KOREAN.test(family) && KOREAN.test(given.charAt(0))) {
    return oneLine([family, middle, given].join(family.length > LONGEST_KOREAN_SURNAME ? ' ' : ''));
  }
  const isFamilyFirst = isVietnamese || (JAPANESE.test(family) && JAPANESE.test(given));
  return oneLine((isFamilyFirst ? [family, middle, given] : [given, middle, family]).join(' '));
}

/** Apps made for English write the full name as "민지 김", so there the parts know better. */
export function fullNameOf(written: string, parts: NameParts, isVietnamese = false): string {
  const name = oneLine(written);
  const isMadeOfParts = name === '' || name === `${parts.given} ${parts.family}`;
  return isMadeOfParts ? joinName(parts, isVietnamese) : name;
}
