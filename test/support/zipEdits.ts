import { createHash } from 'node:crypto';

import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';

import { DATA_FILE } from '@/rules/backup/zipEntries';

const hashText = (text) => createHash('sha256').update(text).digest('hex');

export const editEntries = (zip, edit) => zipSync(edit(unzipSync(zip)));

export const setEntry = (zip, path, text = '') =>
  editEntries(zip, (entries) => ({ ...entries, [path]: strToU8(text) }));

export const getDataText = (zip) => strFromU8(unzipSync(zip)[DATA_FILE]);

export const editDataText = (zip, edit) => setEntry(zip, DATA_FILE, edit(getDataText(zip)));

/** Lets `edit` mutate the chunks, then recomputes the checksum as docs/backup-format.md specifies. */
export const editChunks = (zip, edit) =>
  editDataText(zip, (text) => {
    const header = text.slice(0, text.indexOf('\n') + 1);
    const chunks = JSON.parse(text).chunks.slice(0, -1);
    edit(chunks);
    const lines = [header, ...chunks.map((chunk) => `${JSON.stringify(chunk)},\n`)];
    return `${lines.join('')}{"sha256":"${hashText(lines.map(hashText).join(''))}"}]}\n`;
  });
