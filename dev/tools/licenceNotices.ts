import { existsSync, readdirSync, readFileSync } from 'node:fs';

import { dependencies } from '../../package.json';
import { readReleaseBundle } from './releaseBundle';

// Lines broken for an 80-column terminal read badly on a phone.
const reflow = (text: string) =>
  text
    .split(/\n\s*\n/)
    .map((paragraph) => paragraph.replace(/\s+/g, ' ').trim())
    .join('\n\n')
    .trim();

function noticeOf(folder: string) {
  const read = (file: string) => readFileSync(`${folder}/${file}`, 'utf8');
  const { name, license = '' }: { name: string; license?: string } = JSON.parse(
    read('package.json'),
  );
  const files = readdirSync(folder).filter((file) => /^(licen[cs]e|notice)/i.test(file));
  return { name, licence: license, text: reflow(files.map(read).join('\n\n')) };
}

/** A notice for every dependency and every package in the exported release bundles. */
export function licenceNotices() {
  const folders = [
    ...readReleaseBundle('android').packageDirectories,
    ...readReleaseBundle('ios').packageDirectories,
    ...Object.keys(dependencies).map((name) => `node_modules/${name}`),
  ].filter((folder) => existsSync(`${folder}/package.json`));
  const byName = new Map(folders.map(noticeOf).map((notice) => [notice.name, notice]));
  return [...byName.values()].sort((a, b) => (a.name < b.name ? -1 : 1));
}
