import { randomUUID } from 'node:crypto';

import { createS3Client } from '../../src/media/s3Store';

const { TEST_S3_ENDPOINT, TEST_S3_ACCESS_KEY, TEST_S3_SECRET_KEY } = process.env;

export const WITHOUT_S3 =
  !(TEST_S3_ENDPOINT && TEST_S3_ACCESS_KEY && TEST_S3_SECRET_KEY) &&
  'set TEST_S3_ENDPOINT, TEST_S3_ACCESS_KEY and TEST_S3_SECRET_KEY';

export async function createScratchBucket() {
  const Bucket = `topcoat-${randomUUID()}`;
  const settings = {
    S3_ENDPOINT: TEST_S3_ENDPOINT,
    S3_ACCESS_KEY: TEST_S3_ACCESS_KEY,
    S3_SECRET_KEY: TEST_S3_SECRET_KEY,
    S3_BUCKET: Bucket,
    S3_REGION: 'us-east-1',
  };
  const client = createS3Client(settings);
  await client.createBucket({ Bucket });
  return {
    settings,
    client,
    async remove() {
      const { Contents = [] } = await client.listObjectsV2({ Bucket });
      for (const { Key } of Contents) await client.deleteObject({ Bucket, Key });
      await client.deleteBucket({ Bucket });
    },
  };
}
