import { execFileSync } from 'node:child_process';
import { createServer } from 'node:http';

import sirv from 'sirv';

import { expoEnvironment } from './expoEnvironment';

// Serves an optimised browser export of the dev entry. REUSE_EXPORT=1 skips building it again.
if (!process.env.REUSE_EXPORT) {
  execFileSync('npx', ['expo', 'export', 'dev', '--platform', 'web'], {
    stdio: 'inherit',
    env: expoEnvironment,
  });
}

createServer(sirv('dev/dist', { single: true, dev: true })).listen(
  Number(process.argv[2]),
  '127.0.0.1',
);
