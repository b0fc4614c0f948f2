import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { testStorageRules } from '../../test/storageRules.ts';
import { bucketMediaStorage, connectS3 } from './bucketStorage.ts';

const { TEST_S3_URL } = process.env;

if (TEST_S3_URL) {
  const { origin, username, password } = new URL(TEST_S3_URL);
  const credentials = { accessKeyId: username, secretAccessKey: decodeURIComponent(password) };
  const connection = { endpoint: origin, region: 'us-east-1', credentials };
  const bucket = { Bucket: `story-test-${randomUUID()}` };
  const s3 = connectS3(connection);

  await s3.createBucket(bucket);
  after(async () => {
    const { Contents = [] } = await s3.listObjectsV2(bucket);
    for (const { Key } of Contents) await s3.deleteObject({ ...bucket, Key });
    await s3.deleteBucket(bucket);
  });
  await testStorageRules(bucketMediaStorage({ ...connection, name: bucket.Bucket }));
} else {
  test('a bucket follows the storage rules', { skip: 'Set TEST_S3_URL to run this.' });
}
