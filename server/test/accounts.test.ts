import assert from 'node:assert/strict';
import { readdir } from 'node:fs/promises';
import { after, before, describe, test } from 'node:test';

import { startTestServer, WITHOUT_DATABASE } from '../../dev/tools/testServer';
import { openDatabase } from '../src/database/open';
import { createDirectoryStore } from '../src/media/directoryStore';
import { sweep } from '../src/sweep';
import { eventually, hashOf, outcomeOf, postJson, signIn, zipOf } from './support/api';

describe('accounts and events', { skip: WITHOUT_DATABASE }, () => {
  let server, db;
  before(async () => {
    server = await startTestServer();
    db = await openDatabase(server.settings.DATABASE_URL);
  });
  after(() => db.destroy().then(server.stop));

  const noMediaIsLeft = () =>
    eventually(async () => assert.deepEqual(await readdir(server.settings.MEDIA_DIRECTORY), []));
  const sendEvent = (event) => postJson(`${server.url}/events`, { events: [event] });
  const tryLogin = (accessToken) => postJson(`${server.url}/auth/kakao`, { accessToken });

  test('a token is stored only as a hash, is never logged, and expires', async () => {
    const user = await signIn(server.url);
    assert.deepEqual(await user.copies(), []);
    const { numUpdatedRows } = await db
      .updateTable('sessions')
      .set({ expires_at: new Date(0) })
      .where('token_hash', '=', Buffer.from(hashOf(user.token), 'hex'))
      .executeTakeFirst();
    assert.equal(numUpdatedRows, 1n);
    assert.equal(await outcomeOf(user.call('GET', '/backups')), '401 signed_out');
    assert.doesNotMatch(server.getLog(), new RegExp(`${user.token}|${user.kakaoId}`));
  });

  test('every private route refuses a caller with no session', async () => {
    for (const route of [
      'GET /backup',
      'PUT /backup',
      'GET /backups',
      'DELETE /account',
      'DELETE /auth/session',
    ]) {
      const [method, path] = route.split(' ');
      assert.equal(await outcomeOf(fetch(server.url + path, { method })), '401 signed_out', route);
    }
  });

  test('a bad sign-in is refused with its cause', async () => {
    assert.equal(await outcomeOf(tryLogin('expired')), '401 kakao_rejected');
    assert.equal(await outcomeOf(tryLogin('two\r\nlines')), '400 bad_request');
    assert.equal(await outcomeOf(tryLogin('x'.repeat(20_000))), '413 too_large');
  });

  test('signing out ends one session; deleting the account ends all and its backups', async () => {
    const oldPhone = await signIn(server.url);
    const [phone, tablet] = await Promise.all(
      [1, 2].map(() => signIn(server.url, oldPhone.kakaoId)),
    );
    await oldPhone.upload(zipOf(100));
    await oldPhone.call('DELETE', '/auth/session');
    assert.equal((await oldPhone.call('GET', '/backups')).status, 401);
    assert.equal((await phone.copies()).length, 1);

    assert.equal((await phone.call('DELETE', '/account')).status, 204);
    assert.equal((await tablet.call('GET', '/backups')).status, 401);
    assert.deepEqual(await (await signIn(server.url, phone.kakaoId)).copies(), []);
    await noMediaIsLeft();
  });

  for (const method of ['GET', 'POST']) {
    test(`Kakao's unlink notice by ${method} deletes the account, given our key and app`, async () => {
      const user = await signIn(server.url, '9007199254740993123');
      await user.upload(zipOf(100));
      async function notify(key, app_id, user_id = user.kakaoId) {
        const fields = new URLSearchParams({ app_id, user_id, referrer_type: 'UNLINK_FROM_APPS' });
        const [query, body] = method === 'GET' ? [`?${fields}`] : ['', fields];
        const options = { method, body, headers: { authorization: `KakaoAK ${key}` } };
        return (await fetch(`${server.url}/webhooks/kakao/unlink${query}`, options)).status;
      }
      assert.equal(await notify('another-key', '1'), 401);
      assert.equal(await notify('test-admin-key', '2'), 400);
      assert.equal(await notify('test-admin-key', '1', '9007199254740993124'), 200);
      assert.equal((await user.copies()).length, 1);
      assert.equal(await notify('test-admin-key', '1'), 200);
      assert.equal((await user.call('GET', '/backups')).status, 401);
      await noMediaIsLeft();
    });
  }

  test('events take only known fields, and are pruned after 90 days', async () => {
    assert.equal((await sendEvent({ name: 'screen_view', route: '/client/[id]' })).status, 204);
    for (const event of [
      { name: 'screen_view', route: '/client/5f0c' },
      { name: 'booking_completed', amount: 50_000 },
      { name: 'error', kind: 'Cannot find Minji Kim' },
      { name: 'client_added' },
    ]) {
      assert.equal(await outcomeOf(sendEvent(event)), '400 bad_request');
    }

    async function eventsAfter(days) {
      const media = createDirectoryStore(server.settings.MEDIA_DIRECTORY);
      await sweep(db, media, console, new Date(Date.now() + days * 86_400_000));
      return db.selectFrom('events').select(['name', 'detail']).execute();
    }
    assert.deepEqual(await eventsAfter(89), [{ name: 'screen_view', detail: '/client/[id]' }]);
    assert.deepEqual(await eventsAfter(91), []);
  });

  test('it reports its health and describes its routes', async () => {
    assert.deepEqual(await (await fetch(`${server.url}/health`)).json(), { status: 'ok' });
    const { paths } = await (await fetch(`${server.url}/openapi.json`)).json();
    assert.deepEqual(Object.keys(paths['/backup'].put.requestBody.content), ['application/zip']);
    const { required } = paths['/backup'].put.responses[200].content['application/json'].schema;
    assert.deepEqual(required, ['version', 'uploadedAt', 'size']);
  });

  test('sign-in is rate limited', async () => {
    const outcomes = await Promise.all(Array.from({ length: 125 }, () => outcomeOf(tryLogin('x'))));
    assert.ok(outcomes.includes('429 too_many_requests'));
  });
});
