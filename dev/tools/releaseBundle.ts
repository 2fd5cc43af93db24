import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';

import { expoEnvironment } from './expoEnvironment';

type Platform = 'android' | 'ios';

const readJson = (file: string) => JSON.parse(readFileSync(`dist/${file}`, 'utf8'));

/** Exports the release entry as Hermes bytecode into dist/. It needs no SDK. */
export function exportRelease(...platforms: Platform[]): void {
  const flags = platforms.flatMap((platform) => ['--platform', platform]);
  execFileSync('npx', ['expo', 'export', '--source-maps', ...flags], { env: expoEnvironment });
}

/** The folder of the package that a bundled file comes from; undefined for the app's own files. */
const getPackageDirectory = (source: string): string | undefined =>
  /^\/?((?:.*\/)?node_modules\/(?:@[^/]+\/)?[^/]+)/.exec(source)?.[1];

export function readReleaseBundle(platform: Platform) {
  const bundle: string = readJson('metadata.json').fileMetadata[platform].bundle;
  const sources: string[] = readJson(`${bundle}.map`).sources;
  return {
    bytecode: readFileSync(`dist/${bundle}`),
    sources,
    packageDirectories: [
      ...new Set(sources.flatMap((source) => getPackageDirectory(source) ?? [])),
    ],
  };
}
