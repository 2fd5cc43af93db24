import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';

import sirv from 'sirv';

import { expoEnvironment } from './expoEnvironment';

/** Builds and serves an optimised export of the dev entry. REUSE_EXPORT=1 skips the build. */
export async function serveWebExport(port = 0) {
  if (!process.env.REUSE_EXPORT) {
    execFileSync('npx', ['expo', 'export', 'dev', '--platform', 'web'], { env: expoEnvironment });
  }
  const server = createServer(sirv('dev/dist', { single: true })).listen(port, '127.0.0.1');
  await once(server, 'listening');
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    stop: () => server.close(),
  };
}
