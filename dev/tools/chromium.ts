import { existsSync } from 'node:fs';
import path from 'node:path';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

function findOnPath(): string | undefined {
  const folders = process.env.PATH?.split(path.delimiter) ?? [];
  return NAMES.flatMap((name) => folders.map((folder) => path.join(folder, name))).find(existsSync);
}

export function chromiumLaunchOptions() {
  const executablePath = process.env.CHROMIUM_PATH ?? findOnPath();
  if (!executablePath) throw new Error('Put chromium on PATH, or set CHROMIUM_PATH.');
  return { executablePath, args: ['--disable-gpu', '--disable-quic'] };
}
