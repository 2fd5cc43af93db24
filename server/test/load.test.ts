import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { pipeline } from 'node:stream/promises';
import { after, before, describe, test } from 'node:test';

import { startTestServer, WITHOUT_DATABASE } from '../../dev/tools/testServer';
import { hashOf, signIn, zipOf } from './support/api';

const MB = 2 ** 20;

describe('under load', { skip: WITHOUT_DATABASE }, () => {
  let server;
  before(async () => (server = await startTestServer()));
  after(() => server.stop());

  const memoryInMb = () => Number(execFileSync('ps', ['-o', 'rss=', '-p', server.pid])) / 1024;

  test("a 1 GB upload adds under 100 MB to the server's memory", async (t) => {
    const { stream, answer } = (await signIn(server.url)).startUpload(1024 * MB);
    const readings = [memoryInMb()];
    const block = zipOf(16 * MB);
    await pipeline(function* () {
      for (let sent = 0; sent < 64; sent++) {
        yield block;
        readings.push(memoryInMb());
      }
    }, stream);
    assert.equal((await answer).size, 1024 * MB);
    const added = Math.max(...readings) - readings[0];
    t.diagnostic(`added ${added.toFixed(0)} MB`);
    assert.ok(added < 100);
  });

  test('50 accounts upload 20 MB at once and each gets its own bytes back', async () => {
    const users = await Promise.all(Array.from({ length: 50 }, () => signIn(server.url)));
    const middle = zipOf(18 * MB);
    const zips = users.map(() => [zipOf(MB), middle, zipOf(MB)]);
    await Promise.all(
      users.map((user, at) => {
        const { stream, answer } = user.startUpload(20 * MB);
        return pipeline(zips[at], stream).then(() => answer);
      }),
    );
    for (const [at, user] of users.entries()) {
      assert.equal(await user.downloadHash(), hashOf(Buffer.concat(zips[at])));
    }
  });
});
