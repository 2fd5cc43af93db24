import { Readable } from 'node:stream';

import { S3 } from '@aws-sdk/client-s3';
import { Upload } from '@aws-sdk/lib-storage';

import type { S3Settings } from '../settings';
import type { MediaStore } from './mediaStore';

/** Everything is given, so that the SDK never searches files or the network for a default. */
export const createS3Client = (settings: S3Settings) =>
  new S3({
    endpoint: settings.S3_ENDPOINT,
    region: settings.S3_REGION,
    credentials: { accessKeyId: settings.S3_ACCESS_KEY, secretAccessKey: settings.S3_SECRET_KEY },
    defaultsMode: 'standard',
    forcePathStyle: true,
    // Self-hosted stores differ in their support for the newer checksum trailers.
    requestChecksumCalculation: 'WHEN_REQUIRED',
    responseChecksumValidation: 'WHEN_REQUIRED',
  });

export function createS3Store(settings: S3Settings): MediaStore {
  const client = createS3Client(settings);
  const Bucket = settings.S3_BUCKET;
  return {
    async put(Key, content) {
      const params = { Bucket, Key, Body: Readable.from(content, { objectMode: false }) };
      await new Upload({ client, params, queueSize: 2 }).done();
    },
    get: async (Key) => (await client.getObject({ Bucket, Key })).Body as Readable,
    async remove(Key) {
      const { Uploads = [] } = await client.listMultipartUploads({ Bucket, Prefix: Key });
      for (const { UploadId } of Uploads)
        await client.abortMultipartUpload({ Bucket, Key, UploadId });
      await client.deleteObject({ Bucket, Key });
    },
    async check() {
      await client.headBucket({ Bucket }).catch((cause: Error) => {
        throw new Error(`The bucket ${Bucket} cannot be used (${cause.name}).`, { cause });
      });
    },
  };
}
