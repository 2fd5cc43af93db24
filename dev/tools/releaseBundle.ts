import { execFileSync } from 'node:child_process';
import { readFileSync, statSync } from 'node:fs';

import { expoEnvironment } from './expoEnvironment';

type Platform = 'android' | 'ios';

interface ExportedFiles {
  bundle: string;
  assets: { path: string; ext: string }[];
}

const readJson = (file: string) => JSON.parse(readFileSync(`dist/${file}`, 'utf8'));

/** Exports the release entry as Hermes bytecode into dist/. It needs no SDK. */
export function exportRelease(...platforms: Platform[]): void {
  const flags = platforms.flatMap((platform) => ['--platform', platform]);
  execFileSync('npx', ['expo', 'export', '--source-maps', ...flags], { env: expoEnvironment });
}

/** The folder of the package that a bundled file comes from; undefined for the app's own files. */
export const packageFolderOf = (source: string): string | undefined =>
  /^\/?((?:.*\/)?node_modules\/(?:@[^/]+\/)?[^/]+)/.exec(source)?.[1];

export function readReleaseBundle(platform: Platform) {
  const { bundle, assets }: ExportedFiles = readJson('metadata.json').fileMetadata[platform];
  const { sources, sourcesContent }: Record<'sources' | 'sourcesContent', string[]> = readJson(
    `${bundle}.map`,
  );
  return {
    bytecode: readFileSync(`dist/${bundle}`),
    modules: sources.map((source, at) => ({ source, length: sourcesContent[at]?.length ?? 0 })),
    fontSizes: assets
      .filter(({ ext }) => ext === 'ttf')
      .map(({ path }) => statSync(`dist/${path}`).size),
    packageFolders: [...new Set(sources.flatMap((source) => packageFolderOf(source) ?? []))],
  };
}
