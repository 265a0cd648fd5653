import type { Readable } from 'node:stream';
import { NoSuchKey, paginateListObjectsV2, S3, S3ServiceException } from '@aws-sdk/client-s3';
import { ApiError } from '@notebook/domain';
import pLimit from 'p-limit';
import type { FileStore } from '../ports/file-store.ts';

export interface S3Options {
  endpoint: string;
  region: string;
  bucket: string;
  accessKeyId: string;
  secretAccessKey: string;
  /** Names the bucket in the path rather than in the host. By default, wherever that is accepted. */
  pathStyle?: boolean;
}

/** Alibaba OSS and Tencent COS. */
const REFUSES_PATH_STYLE = /\.(aliyuncs\.com|myqcloud\.com|tencentcos\.cn)\b/;
const NO_ROOM = 507;
const REMOVALS_AT_ONCE = 16;

export function createS3FileStore(options: S3Options): FileStore {
  const { endpoint, region, bucket: Bucket, accessKeyId, secretAccessKey, pathStyle } = options;
  // Given all of these, the client looks for nothing by itself, so it never asks a metadata address.
  const s3 = new S3({
    endpoint,
    region,
    credentials: { accessKeyId, secretAccessKey },
    defaultsMode: 'standard',
    forcePathStyle: pathStyle ?? !REFUSES_PATH_STYLE.test(new URL(endpoint).hostname),
    // Trailing checksums are Amazon's own, and other stores refuse them.
    requestChecksumCalculation: 'WHEN_REQUIRED',
    responseChecksumValidation: 'WHEN_REQUIRED',
    // Each download holds a socket for as long as its phone takes.
    requestHandler: { socketTimeout: 60_000, httpAgent: { maxSockets: 2000 }, httpsAgent: { maxSockets: 2000 } },
  });

  // One by one, because stores disagree on the checksum that a batch needs.
  async function remove(paths: string[]): Promise<void> {
    const limit = pLimit(REMOVALS_AT_ONCE);
    await Promise.all(paths.map((Key) => limit(() => s3.deleteObject({ Bucket, Key }))));
  }

  return {
    async put(Key, content) {
      // Not every store has conditional writes. Whatever else is wrong, the write reports it, and with a reason.
      if (await s3.headObject({ Bucket, Key }).catch(() => null)) return;
      const body =
        content instanceof Uint8Array ? { Body: content } : { Body: content.stream, ContentLength: content.bytes };
      // The client does not notice when its body fails.
      const source = new AbortController();
      if (!(content instanceof Uint8Array)) content.stream.on('error', (error) => source.abort(error));
      try {
        await s3.putObject({ Bucket, Key, ...body }, { abortSignal: source.signal });
      } catch (error) {
        source.signal.throwIfAborted();
        const status = error instanceof S3ServiceException ? error.$metadata.httpStatusCode : undefined;
        throw status === NO_ROOM ? new ApiError('storage-full', 'The file store is full') : error;
      }
    },
    async get(Key) {
      try {
        const { Body, ContentLength } = await s3.getObject({ Bucket, Key });
        return { stream: Body as Readable, bytes: ContentLength! };
      } catch (error) {
        if (error instanceof NoSuchKey) return null;
        throw error;
      }
    },
    remove,
    async removeFolder(folder) {
      for await (const { Contents = [] } of paginateListObjectsV2({ client: s3 }, { Bucket, Prefix: `${folder}/` })) {
        await remove(Contents.map(({ Key }) => Key!));
      }
    },
    async check() {
      await s3.headBucket({ Bucket });
    },
  };
}
