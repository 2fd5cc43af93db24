import type { ListRefusal, Sheet } from '@/types/import';
import { stage, type Work } from '@/utils/work';

import { readCells, readSharedStrings } from './xlsxCells';
import { type Part, partNameOf, unpack, walkXml } from './xlsxParts';

/** Excel's own date formats: the usual ones, then those of its East Asian and Thai editions. */
const BUILT_IN_DATE = /^(?:1[4-7]|22|2[7-9]|3[01]|3[4-6]|5[0-8]|7[1-4]|77|81)$/;

const showsDate = (format: string) =>
  /[dy]|mmm/i.test(format.replace(/"[^"]*"|\[[^\]]*\]|[\\_*]./g, ''));

function* readDateStyles(part?: Part): Work<boolean[]> {
  const ownFormats = new Map<string, boolean>();
  const isDateStyle: boolean[] = [];
  let isInCellStyles = false;
  yield* walkXml(part, {
    open(tag, attribute) {
      isInCellStyles ||= tag === 'cellXfs';
      const format = attribute('numFmtId');
      if (tag === 'numFmt') ownFormats.set(format, showsDate(attribute('formatCode')));
      if (tag === 'xf' && isInCellStyles) {
        isDateStyle.push(ownFormats.get(format) ?? BUILT_IN_DATE.test(format));
      }
    },
    close: (tag) => (isInCellStyles &&= tag !== 'cellXfs'),
  });
  return isDateStyle;
}

function* readContents(parts: Map<string, Part>) {
  const targets = new Map<string, string>();
  yield* walkXml(parts.get('workbook.xml.rels'), {
    open: (_, attribute) => targets.set(attribute('Id'), partNameOf(attribute('Target'))),
  });

  const tabs: { name: string; part?: Part }[] = [];
  let daysToAdd = 0;
  yield* walkXml(parts.get('workbook.xml'), {
    open(tag, attribute) {
      if (tag === 'workbookPr' && /1|true/.test(attribute('date1904'))) daysToAdd = 1462;
      if (tag !== 'sheet' || /hidden/i.test(attribute('state'))) return;
      const target = targets.get(attribute('r:id')) || `sheet${attribute('sheetId')}.xml`;
      tabs.push({ name: attribute('name'), part: parts.get(target) });
    },
  });
  const lacksStrings =
    [...targets.values()].includes('sharedstrings.xml') && !parts.has('sharedstrings.xml');
  return { tabs, daysToAdd, lacksStrings };
}

/** The visible sheets of a workbook. Throws when the file is damaged. */
export function* readWorkbook(bytes: Uint8Array): Work<Sheet[] | ListRefusal> {
  const parts = yield* stage(unpack(bytes), 0, 0.2);
  if (!parts) return { code: 'tooLarge' };
  if (!parts.has('workbook.xml')) return { code: parts.size > 0 ? 'damaged' : 'notAList' };

  const { tabs, daysToAdd, lacksStrings } = yield* stage(readContents(parts), 0.2, 0.2);
  if (lacksStrings || !tabs.some(({ part }) => part)) return { code: 'damaged' };
  const isDateStyle = yield* stage(readDateStyles(parts.get('styles.xml')), 0.2, 0.2);
  const strings = yield* stage(readSharedStrings(parts.get('sharedstrings.xml')), 0.2, 0.4);

  const sheets: Sheet[] = [];
  const progressAt = (tab: number) => 0.4 + (0.6 * tab) / tabs.length;
  for (const [at, { name, part }] of tabs.entries()) {
    if (!part) continue;
    const cells = readCells(part, { strings, isDateStyle, daysToAdd });
    sheets.push({ name, lines: yield* stage(cells, progressAt(at), progressAt(at + 1)) });
  }
  return sheets;
}
