import { spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { Client } from 'pg';

type Environment = Record<string, string>;

const { DATABASE_URL = '' } = process.env;

/** The reason to skip a suite that needs PostgreSQL, or false when it can run. */
export const WITHOUT_DATABASE =
  !DATABASE_URL && 'set DATABASE_URL to a PostgreSQL user that may create databases';

async function executeSql(statement: string) {
  const client = new Client({ connectionString: DATABASE_URL });
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** Runs `entry` on a free loopback port. Rejects with its output if it exits before listening. */
export async function launchServer(settings: Environment, entry = 'dev/server.ts') {
  const child = spawn(process.execPath, ['--import', 'tsx', entry], {
    env: { ...settings, NODE_ENV: 'test', HOST: '127.0.0.1', PORT: '0' },
  });
  const closed = once(child, 'close');
  let output = '';
  const url = await new Promise<string>((resolve, reject) => {
    child.stderr.on('data', (data) => (output += data));
    child.stdout.on('data', (data) => {
      output += data;
      const address = /listening at (http:[^"]+)"/.exec(output)?.[1];
      if (address) resolve(address);
    });
    closed.then(() => reject(new Error(output)), reject);
  });

  return {
    url,
    pid: String(child.pid),
    getLog: () => output,
    async stop(signal: NodeJS.Signals = 'SIGTERM') {
      child.kill(signal);
      await closed;
    },
  };
}

/** Starts the development server with its own database and media directory; `stop` removes both. */
export async function startTestServer(extraSettings: Environment = {}) {
  const databaseName = `topcoat_test_${randomUUID().replaceAll('-', '')}`;
  const databaseUrl = new URL(DATABASE_URL);
  databaseUrl.pathname = databaseName;
  await executeSql(`create database ${databaseName}`);
  const settings = {
    DATABASE_URL: databaseUrl.href,
    MEDIA_DIRECTORY: await mkdtemp(path.join(tmpdir(), 'topcoat-media-')),
  };

  async function removeData() {
    await executeSql(`drop database ${databaseName} with (force)`);
    await rm(settings.MEDIA_DIRECTORY, { recursive: true });
  }

  try {
    const server = await launchServer({ ...settings, ...extraSettings });
    return { ...server, settings, stop: () => server.stop().then(removeData) };
  } catch (error) {
    await removeData();
    throw error;
  }
}
