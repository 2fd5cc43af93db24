import assert from 'node:assert/strict';
import { randomBytes, randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { after, before, describe, test } from 'node:test';

import { createDirectoryStore } from '../src/media/directoryStore';
import { createS3Store } from '../src/media/s3Store';
import { hashOf } from './support/api';
import { createScratchBucket, WITHOUT_S3 } from './support/bucket';

const megabytes = (count) => Array.from({ length: count }, () => randomBytes(2 ** 20));

async function openFolder() {
  const directory = await mkdtemp(path.join(tmpdir(), 'topcoat-media-'));
  return {
    store: createDirectoryStore(directory),
    remove: () => rm(directory, { recursive: true }),
  };
}

async function openBucket() {
  const bucket = await createScratchBucket();
  return { ...bucket, store: createS3Store(bucket.settings) };
}

for (const [name, open, skip] of [
  ['the directory store', openFolder, false],
  ['the S3 store', openBucket, WITHOUT_S3],
]) {
  describe(name, { skip }, () => {
    let store, remove;
    before(async () => {
      ({ store, remove } = await open());
      await store.check();
    });
    after(() => remove());

    for (const size of [1, 12]) {
      test(`gives back the ${size} MB that it was given, until that is removed`, async () => {
        const [key, chunks] = [randomUUID(), megabytes(size)];
        await store.put(key, Readable.from(chunks));
        assert.equal(hashOf(await buffer(await store.get(key))), hashOf(Buffer.concat(chunks)));
        await store.remove(key);
        await store.remove(key);
        await assert.rejects(store.get(key));
      });

      test(`fails as its content does after ${size} MB, and can remove what was left`, async () => {
        const key = randomUUID();
        async function* broken() {
          yield* megabytes(size);
          throw new Error('line dropped');
        }
        await assert.rejects(store.put(key, broken()), /line dropped/);
        await store.remove(key);
        await assert.rejects(store.get(key));
      });
    }
  });
}

test(
  'the S3 store removes the parts that a killed server left',
  { skip: WITHOUT_S3 },
  async (t) => {
    const { store, client, settings, remove } = await openBucket();
    t.after(remove);
    const [Bucket, Key] = [settings.S3_BUCKET, randomUUID()];
    await client.createMultipartUpload({ Bucket, Key });
    await store.remove(Key);
    assert.deepEqual((await client.listMultipartUploads({ Bucket })).Uploads ?? [], []);
  },
);
