import { spawn } from 'node:child_process';

import { expoEnvironment } from './tools/expoEnvironment';

const APP_URL = 'http://localhost:8081';
const { DATABASE_URL, HOST = '127.0.0.1', PORT = '3000' } = process.env;
const serverUrl = DATABASE_URL ? `http://${HOST}:${PORT}` : undefined;

/** Ties a child's lifetime to this process, in both directions. */
function spawnNode(args: string[], env: NodeJS.ProcessEnv) {
  const child = spawn(process.execPath, args, { stdio: 'inherit', env });
  child.on('exit', (exitCode) => process.exit(exitCode ?? 0));
  process.on('exit', () => child.kill());
}

for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => process.exit());

console.log(`
Topcoat
  Your own data                   ${APP_URL}
  A small salon, every feature    ${APP_URL}/?sample=demo
  500 clients, 5,000 visits       ${APP_URL}/?sample=usual
  5,000 clients, 50,000 visits    ${APP_URL}/?sample=tenfold
  Cloud backup                    ${serverUrl ?? 'in memory (set DATABASE_URL for the real server)'}
`);

if (serverUrl) spawnNode(['--import', 'tsx', 'dev/server.ts'], process.env);
spawnNode(
  [require.resolve('expo/bin/cli'), 'start', 'dev', '--dev-client', ...process.argv.slice(2)],
  {
    EXPO_PUBLIC_DEV_SERVER_URL: serverUrl,
    // Without a terminal the debugger cannot be opened, so Expo need not download it.
    EXPO_UNSTABLE_HEADLESS: process.stdout.isTTY ? '0' : '1',
    // Metro cannot serve a lazy chunk from outside its project root, which is dev/.
    EXPO_NO_METRO_LAZY: '1',
    ...expoEnvironment,
  },
);
