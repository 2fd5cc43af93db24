import assert from 'node:assert/strict';
import { readdir } from 'node:fs/promises';
import { after, before, describe, test } from 'node:test';

import { MAX_BACKUP_BYTES } from '../../contract/backup';
import { launchServer, startTestServer, WITHOUT_DATABASE } from '../../dev/tools/testServer';
import { openDatabase } from '../src/database/open';
import { createDirectoryStore } from '../src/media/directoryStore';
import { createS3Store } from '../src/media/s3Store';
import { sweep } from '../src/sweep';
import { eventually, hashOf, outcomeOf, signIn, zipOf } from './support/api';
import { createScratchBucket, WITHOUT_S3 } from './support/bucket';

for (const inS3 of [false, true]) {
  const skip = WITHOUT_DATABASE || (inS3 && WITHOUT_S3);

  describe(`backups in ${inS3 ? 'S3' : 'a directory'}`, { skip }, () => {
    let server, bucket, db;
    before(async () => {
      bucket = inS3 ? await createScratchBucket() : undefined;
      server = await startTestServer(bucket?.settings);
      db = await openDatabase(server.settings.DATABASE_URL);
    });
    after(() => db.destroy().then(server.stop).then(bucket?.remove));

    const uploadsUnderWay = (count) =>
      eventually(async () => {
        const reserved = db.selectFrom('media_objects').where('reserved_until', 'is not', null);
        assert.equal((await reserved.select('key').execute()).length, count);
      });

    async function userWithBackup() {
      const [user, zip] = [await signIn(server.url), zipOf(5000)];
      const copy = await (await user.upload(zip)).json();
      return { user, copy, hash: hashOf(zip) };
    }

    test('an upload is described in its answer and in the headers of its download', async () => {
      const { user, copy, hash } = await userWithBackup();
      assert.deepEqual(copy, { version: 1, uploadedAt: copy.uploadedAt, size: 5000 });
      const { headers } = await user.call('GET', '/backup');
      assert.deepEqual(
        ['version', 'uploaded-at', 'size', 'sha256'].map((name) => headers.get(`x-backup-${name}`)),
        ['1', copy.uploadedAt, '5000', hash],
      );
      assert.equal(await user.downloadHash(), hash);
    });

    test('of five sent at once, three are kept, each whole', async () => {
      const user = await signIn(server.url);
      const zips = [1, 2, 3, 4, 5].map((count) => zipOf(count * 300_000));
      const answers = await Promise.all(zips.map(async (zip) => (await user.upload(zip)).json()));
      const latest = answers.sort((a, b) => b.uploadedAt.localeCompare(a.uploadedAt)).slice(0, 3);
      assert.deepEqual(await user.copies(), latest);
      for (const { uploadedAt, size } of latest) {
        const sent = zips.find(({ length }) => length === size);
        assert.equal(await user.downloadHash(`?uploadedAt=${uploadedAt}`), hashOf(sent));
      }
    });

    test("one account cannot read, replace or delete another's backup", async () => {
      const { user, copy, hash } = await userWithBackup();
      const other = await signIn(server.url);
      for (const query of ['', `?uploadedAt=${copy.uploadedAt}`]) {
        assert.equal(await outcomeOf(other.call('GET', `/backup${query}`)), '404 no_backup');
      }
      for (let count = 0; count < 4; count++) await other.upload(zipOf(100));
      await other.call('DELETE', '/account');
      assert.deepEqual(await user.copies(), [copy]);
      assert.equal(await user.downloadHash(), hash);
    });

    test('a bad upload is refused with its cause and displaces nothing', async () => {
      const { user, copy } = await userWithBackup();
      assert.equal(await outcomeOf(user.upload('<html>Log in to Wi-Fi</html>')), '400 not_a_zip');
      assert.equal(await outcomeOf(user.upload('')), '400 not_a_zip');
      const sentWith = (headers) => outcomeOf(user.upload(zipOf(10), headers));
      assert.equal(await sentWith({ 'x-backup-version': 'one' }), '400 bad_request');
      assert.equal(await sentWith({ 'content-type': 'text/plain' }), '415 wrong_content_type');
      assert.equal((await user.startUpload(MAX_BACKUP_BYTES + 1).answer).code, 'too_large');
      assert.equal((await user.startUpload().answer).code, 'length_required');
      assert.deepEqual(await user.copies(), [copy]);
    });

    test('an upload that is cut off leaves the last backup and nothing else', async () => {
      const { user, hash } = await userWithBackup();
      const { stream } = user.startUpload(20_000_000);
      await new Promise((sent) => stream.write(zipOf(12_000_000), sent));
      await uploadsUnderWay(1);
      stream.destroy();
      await uploadsUnderWay(0);
      assert.equal(await user.downloadHash(), hash);
    });

    test('a second server shares the backups; killed in an upload, it leaves them whole', async () => {
      const { user, hash } = await userWithBackup();
      const second = await launchServer({ ...server.settings, ...bucket?.settings });
      try {
        const sameUser = await signIn(second.url, user.kakaoId);
        assert.equal(await sameUser.downloadHash(), hash);
        await new Promise((sent) =>
          sameUser.startUpload(20_000_000).stream.write(zipOf(12_000_000), sent),
        );
        await uploadsUnderWay(1);
      } finally {
        await second.stop('SIGKILL');
      }

      const directory = server.settings.MEDIA_DIRECTORY;
      const media = inS3 ? createS3Store(bucket.settings) : createDirectoryStore(directory);
      await sweep(db, media, console);
      await uploadsUnderWay(1);
      await sweep(db, media, console, new Date(Date.now() + 86_400_000));
      await uploadsUnderWay(0);
      assert.equal(await user.downloadHash(), hash);

      const stored = inS3
        ? (await bucket.client.listObjectsV2({ Bucket: bucket.settings.S3_BUCKET })).Contents
        : await readdir(directory);
      assert.equal(stored.length, (await db.selectFrom('backups').selectAll().execute()).length);
    });

    test('an account has sixty transfers an hour, and its neighbour her own sixty', async () => {
      const [user, neighbour] = [await signIn(server.url), await signIn(server.url)];
      for (let count = 0; count < 60; count++) {
        assert.equal(await outcomeOf(user.call('GET', '/backup')), '404 no_backup');
      }
      assert.equal(await outcomeOf(user.call('GET', '/backup')), '429 too_many_requests');
      assert.equal((await neighbour.upload(zipOf(10))).status, 200);
    });
  });
}
