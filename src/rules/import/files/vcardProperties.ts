import { Buffer } from 'buffer';

import iconv from 'iconv-lite';

export interface Property {
  /** Apple ties a label to its number by giving both one group, such as `item1`. */
  group: string;
  name: string;
  parameters: string;
  /** Still escaped, and still encoded if it is quoted-printable. */
  raw: string;
}

const HEAD = /^(?:([\w-]+)\.)?([\w-]+)((?:;(?:[^":]|"[^"]*")*)?):/;
const LONGEST_HEAD = 500;
const QUOTED_PRINTABLE = /quoted-printable/i;

/** Each property, with the lines that it was folded over joined, and how far into the text it ends. */
export function* propertiesIn(text: string): Generator<[Property, number]> {
  let at = 0;
  function nextLine(): string {
    const end = text.indexOf('\n', at);
    const line = text.slice(at, end < 0 ? undefined : end);
    at += line.length + 1;
    return line;
  }
  const isFolded = () => text[at] === ' ' || text[at] === '\t';

  while (at < text.length) {
    let line = nextLine().trimStart();
    while (isFolded() && !line.includes(':') && line.length < LONGEST_HEAD)
      line += nextLine().slice(1);
    const [head, group = '', name = '', parameters = ''] =
      HEAD.exec(line.slice(0, LONGEST_HEAD)) ?? [];
    if (!head) continue;

    const parts: string[] = [];
    let part = line.slice(head.length);
    for (;;) {
      // Quoted-printable allows whitespace after the `=` of a soft line break.
      const hasSoftBreak = QUOTED_PRINTABLE.test(parameters) && part.trimEnd().endsWith('=');
      parts.push(hasSoftBreak ? part.trimEnd().slice(0, -1) : part);
      if (hasSoftBreak && !text.startsWith('END:VCARD', at))
        part = nextLine().replace(/^[ \t](?==)/, '');
      else if (isFolded()) part = nextLine().slice(1);
      else break;
    }
    yield [{ group, name: name.toUpperCase(), parameters, raw: parts.join('') }, at];
  }
}

function decoded({ parameters, raw }: Property): string {
  if (!QUOTED_PRINTABLE.test(parameters)) return raw;
  const charset = /charset="?([\w-]+)/i.exec(parameters)?.[1] ?? 'utf-8';
  // The second byte of a Shift_JIS character may be written as a plain letter.
  return raw.replace(/[ -~]+/g, (run) => {
    const bytes = run.replace(/=([\da-f]{2})/gi, (_, hex) =>
      String.fromCharCode(parseInt(hex, 16)),
    );
    return iconv.decode(Buffer.from(bytes, 'latin1'), charset);
  });
}

const unescaped = (text: string) =>
  text.replace(/\\([nN,;:\\])/g, (_, mark: string) => (/n/i.test(mark) ? '\n' : mark)).trim();

export const textOf = (property?: Property): string =>
  property ? unescaped(decoded(property)) : '';

/** The parts of a value such as `Doe;John;;;`. */
export const partsOf = (property?: Property): string[] =>
  property
    ? decoded(property)
        .split(/(?<!\\);/)
        .map(unescaped)
    : [];
