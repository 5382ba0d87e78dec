import { paginateListObjectsV2, S3 } from '@aws-sdk/client-s3';
import { Upload } from '@aws-sdk/lib-storage';
import { SettingsError } from '../settings.js';

// A download holds its connection for as long as the member takes, so the SDK's 50 would run out.
const AGENT = { maxSockets: Infinity };

/** Whatever the SDK is not told, it looks for at Amazon or in the machine's metadata service. */
export const connectToS3 = ({ endpoint, region, accessKeyId, secretAccessKey }) =>
  new S3({
    endpoint,
    region,
    credentials: { accessKeyId, secretAccessKey },
    defaultsMode: 'standard',
    forcePathStyle: true,
    // Not every S3-compatible server knows the newer checksums.
    requestChecksumCalculation: 'WHEN_REQUIRED',
    responseChecksumValidation: 'WHEN_REQUIRED',
    requestHandler: {
      connectionTimeout: 5000,
      requestTimeout: 30_000,
      throwOnRequestTimeout: true,
      httpAgent: AGENT,
      httpsAgent: AGENT,
    },
  });

/** The folder store's three methods, on a bucket. */
export async function openS3Store({ bucket: Bucket, ...server }) {
  const client = connectToS3(server);
  await client.listObjectsV2({ Bucket, MaxKeys: 1 }).catch((error) => {
    throw new SettingsError(`S3_BUCKET cannot be opened: ${error.message || error.code}`);
  });

  return {
    async write(Key, Body) {
      // One 5 MB part at a time bounds the memory that an upload takes.
      await new Upload({ client, params: { Bucket, Key, Body }, queueSize: 1 }).done();
    },

    async read(Key, range) {
      const Range = range && `bytes=${range.start}-${range.end}`;
      return (await client.getObject({ Bucket, Key, Range })).Body;
    },

    async removeFolder(folder) {
      const inFolder = { Bucket, Prefix: `${folder}/` };
      for await (const { Contents = [] } of paginateListObjectsV2({ client }, { ...inFolder }))
        for (const { Key } of Contents) await client.deleteObject({ Bucket, Key });
      // A server that was killed during an upload leaves parts, which are not listed as objects.
      const { Uploads = [] } = await client.listMultipartUploads(inFolder);
      for (const { Key, UploadId } of Uploads)
        await client.abortMultipartUpload({ Bucket, Key, UploadId });
    },
  };
}
