import { strToU8, zipSync } from 'fflate';

import { openList } from '@/rules/import/openList';
import { readClients } from '@/rules/import/readClients';
import { finish } from '@/utils/work';

const TODAY = '2027-03-10';

/** Reads pasted text or a file's bytes as the import screen would, with no correction from her. */
export function readList(content, { encoding = undefined, ...options } = {}) {
  const source = typeof content === 'string' ? { text: content } : { bytes: content, encoding };
  const list = finish(openList(source, TODAY));
  if (!list.ok) return { refusal: list.refusal.code };
  const reading = finish(
    readClients(list.table, { today: TODAY, currency: 'USD', region: 'US', ...options }),
  );
  const people = reading.clients.map(({ details }) => details);
  const brief = people.map(({ name, phone, birthday }) =>
    [name, phone, birthday].filter(Boolean).join(' | '),
  );
  return { ...list, ...reading, people, brief };
}

const cellXml = (cell) => {
  if (typeof cell === 'number') return `<c><v>${cell}</v></c>`;
  return cell.startsWith('<c') ? cell : `<c t="inlineStr"><is><t>${cell}</t></is></c>`;
};

/** A workbook from rows by sheet name. A cell is text, a number or its own XML; style 1 is a date. */
export function workbook(sheets, { strings = '', properties = '', hidden = '' } = {}) {
  const names = Object.keys(sheets);
  const tabs = names.map(
    (name, at) =>
      `<sheet name="${name}" sheetId="${at + 7}" r:id="r${at}" state="${name === hidden ? 'hidden' : 'visible'}"/>`,
  );
  const links = names.map((_, at) => `<Relationship Id="r${at}" Target="worksheets/s${at}.xml"/>`);
  const parts = {
    'xl/workbook.xml': `<workbook><workbookPr ${properties}/><sheets>${tabs.join('')}</sheets></workbook>`,
    'xl/_rels/workbook.xml.rels': `<Relationships>${links.join('')}</Relationships>`,
    'xl/sharedStrings.xml': `<sst>${strings}</sst>`,
    'xl/styles.xml': `<styleSheet><numFmts><numFmt numFmtId="176" formatCode="m&quot;월&quot; d&quot;일&quot;"/>
      <numFmt numFmtId="177" formatCode="#,##0 &quot;dong&quot;;[Red]0"/></numFmts>
      <cellStyleXfs><xf numFmtId="14"/></cellStyleXfs>
      <cellXfs><xf numFmtId="0"/><xf numFmtId="14"/><xf numFmtId="176"/><xf numFmtId="177"/></cellXfs></styleSheet>`,
  };
  names.forEach((name, at) => {
    const rows = sheets[name].map((cells) => `<row>${cells.map(cellXml).join('')}</row>`);
    parts[`xl/worksheets/s${at}.xml`] =
      `<worksheet><sheetData>${rows.join('')}</sheetData></worksheet>`;
  });
  return zipSync(
    Object.fromEntries(Object.entries(parts).map(([path, xml]) => [path, strToU8(xml)])),
  );
}

export const numberedList = (count) =>
  [
    'Name,Mobile,Birthday',
    ...Array.from(
      { length: count },
      (_, at) => `Client ${at + 1},07700 ${900000 + at},${(at % 28) + 1}/${(at % 12) + 1}/1990`,
    ),
  ].join('\n');
