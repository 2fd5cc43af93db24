import assert from 'node:assert/strict';
import { test } from 'node:test';

import { launchServer } from '../../dev/tools/testServer';
import { readSettings } from '../src/settings';

const ENOUGH = {
  DATABASE_URL: 'postgres://localhost/topcoat',
  KAKAO_APP_ID: '1',
  KAKAO_ADMIN_KEY: 'k',
};

test('the real entry will not start without its settings, and names each', async () => {
  await assert.rejects(
    launchServer({}, 'server/src/main.ts'),
    /DATABASE_URL: is not set\n.*KAKAO_APP_ID: is not set\n.*KAKAO_ADMIN_KEY: is not set/,
  );
});

test('by default it listens on loopback, trusts no proxy and stores in a directory', () => {
  const { HOST, TRUSTED_PROXIES, MEDIA_DIRECTORY } = readSettings({ ...ENOUGH, HOST: '' });
  assert.deepEqual(
    [HOST, TRUSTED_PROXIES, MEDIA_DIRECTORY],
    ['127.0.0.1', undefined, '.data/media'],
  );
});

test('half an S3 setup is refused', () => {
  assert.throws(
    () => readSettings({ ...ENOUGH, S3_BUCKET: 'backups' }),
    /S3_ENDPOINT: is not set\n.*S3_ACCESS_KEY: is not set\n.*S3_SECRET_KEY: is not set/,
  );
});
