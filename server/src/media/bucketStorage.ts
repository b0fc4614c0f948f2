import type { IncomingMessage } from 'node:http';
import type { Readable } from 'node:stream';
import {
  NoSuchKey,
  NotFound,
  paginateListObjectsV2,
  S3,
  S3ServiceException,
} from '@aws-sdk/client-s3';
import send from '@fastify/send';
import type { MediaPath } from '@story/core';
import { checkedFolder, checkedPath, type MediaStorage, type ServedFile } from './storage.ts';

const CONNECTION_TIMEOUT_MS = 10_000;
const STALLED_MS = 30_000;
const DELETIONS_AT_ONCE = 100;

// Each file on its way to a phone holds a connection, and the library's own limit is 50.
const AGENT = { maxSockets: 1000 };

export interface Bucket {
  endpoint: string;
  region: string;
  name: string;
  credentials: { accessKeyId: string; secretAccessKey: string };
}

interface S3Object {
  Bucket: string;
  Key: string;
}

export function bucketMediaStorage({ name, ...connection }: Bucket): MediaStorage {
  const s3 = connectS3(connection);
  const objectAt = (path: MediaPath): S3Object => ({ Bucket: name, Key: checkedPath(path) });

  async function putObject(
    path: MediaPath,
    body: Uint8Array | Readable,
    size: number,
  ): Promise<void> {
    const type = send.mime.getType(path) ?? undefined;
    await s3.putObject({ ...objectAt(path), Body: body, ContentLength: size, ContentType: type });
  }

  return {
    async has(path) {
      try {
        await s3.headObject(objectAt(path));
        return true;
      } catch (error) {
        if (error instanceof NotFound) return false;
        throw error;
      }
    },

    sizeOf: (path) => sizeOf(s3, objectAt(path)),
    put: (path, bytes) => putObject(path, bytes, bytes.length),
    putStream: putObject,

    async remove(path) {
      await s3.deleteObject(objectAt(path));
    },

    async removeFolder(folder) {
      const listing = { Bucket: name, Prefix: `${checkedFolder(folder)}/` };
      for await (const { Contents = [] } of paginateListObjectsV2(
        { client: s3, pageSize: DELETIONS_AT_ONCE },
        listing,
      )) {
        await Promise.all(Contents.map(({ Key }) => s3.deleteObject({ Bucket: name, Key })));
      }
    },

    serve: (path, request) => serve(s3, objectAt(path), request),
  };
}

export function connectS3(connection: Omit<Bucket, 'name'>): S3 {
  return new S3({
    ...connection,
    // Not every S3-compatible server has a host name for each bucket, or Amazon's newer checksums.
    forcePathStyle: true,
    requestChecksumCalculation: 'WHEN_REQUIRED',
    responseChecksumValidation: 'WHEN_REQUIRED',
    requestHandler: {
      connectionTimeout: CONNECTION_TIMEOUT_MS,
      socketTimeout: STALLED_MS,
      httpAgent: AGENT,
      httpsAgent: AGENT,
    },
  });
}

async function sizeOf(s3: S3, object: S3Object): Promise<number> {
  return Number((await s3.headObject(object)).ContentLength);
}

async function serve(s3: S3, object: S3Object, { headers }: IncomingMessage): Promise<ServedFile> {
  try {
    const file = await s3.getObject({
      ...object,
      Range: headers.range,
      IfNoneMatch: headers['if-none-match'],
    });
    return {
      statusCode: file.ContentRange ? 206 : 200,
      headers: {
        'Accept-Ranges': 'bytes',
        'Content-Type': file.ContentType,
        'Content-Length': file.ContentLength,
        ETag: file.ETag,
        ...(file.ContentRange && { 'Content-Range': file.ContentRange }),
      },
      stream: file.Body as Readable,
    };
  } catch (error) {
    if (error instanceof NoSuchKey) return { statusCode: 404, headers: {} };
    const statusCode = error instanceof S3ServiceException && error.$metadata.httpStatusCode;
    if (statusCode === 304) return { statusCode, headers: {} };
    if (statusCode !== 416) throw error;
    return { statusCode, headers: { 'Content-Range': `bytes */${await sizeOf(s3, object)}` } };
  }
}
