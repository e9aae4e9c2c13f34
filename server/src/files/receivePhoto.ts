import { fields, LIMITS } from '@butcher/domain';
import type { FastifyRequest } from 'fastify';
import { fileTypeFromFile } from 'file-type';
import { createHash } from 'node:crypto';
import { createReadStream, createWriteStream } from 'node:fs';
import { stat } from 'node:fs/promises';
import { pipeline } from 'node:stream/promises';
import { HttpProblem } from '../http/errors';

const PHOTO_TYPES = ['image/jpeg', 'image/png', 'image/webp', 'image/heic'];
const FORM_OVERHEAD_BYTES = 16 * 1024;
const FORM_LIMITS = { fileSize: LIMITS.photoBytes, parts: 8, fieldSize: 100 };

export interface ReceivedPhoto {
  id: string;
  mediaType: string;
  sizeBytes: number;
  sha256: string;
}

const tooLarge = (): HttpProblem =>
  new HttpProblem('TOO_LARGE', `A photo is at most ${LIMITS.photoBytes / 2 ** 20} MB`);
const invalid = (field: string, why: string): HttpProblem => new HttpProblem('INVALID', `${field}: ${why}`, { field });

/** Streams the form's file to `draft`, and returns its `id` field unchecked. */
async function readForm(request: FastifyRequest, draft: string): Promise<unknown> {
  let id: unknown;
  let hasFile = false;
  try {
    for await (const part of request.parts({ limits: FORM_LIMITS })) {
      if (part.type === 'file') {
        // A stream that the parser has already given up on would never end.
        if (hasFile || part.file.destroyed) throw invalid('file', 'Send one whole file');
        await pipeline(part.file, createWriteStream(draft));
        if (part.file.truncated) throw tooLarge();
        hasFile = part.fieldname === 'file';
      } else if (part.fieldname === 'id') id = part.value;
    }
  } catch (error) {
    // The parser's errors have no status, and unlike the disk's they name no system call.
    if (error instanceof HttpProblem || (error instanceof Error && 'syscall' in error)) throw error;
    throw invalid('body', 'Send a multipart form with one id and one file');
  }
  if (!hasFile) throw invalid('file', 'The form has no file');
  return id;
}

export async function receivePhoto(request: FastifyRequest, draft: string): Promise<ReceivedPhoto> {
  if (Number(request.headers['content-length']) > LIMITS.photoBytes + FORM_OVERHEAD_BYTES) throw tooLarge();
  const id = fields.id.safeParse(await readForm(request, draft)).data;
  if (!id) throw invalid('id', 'Not a UUID');

  // By its first bytes, since the name and the declared type are only the sender's word.
  const mediaType = (await fileTypeFromFile(draft).catch(() => undefined))?.mime ?? '';
  if (!PHOTO_TYPES.includes(mediaType)) throw invalid('file', 'Not a JPEG, PNG, WebP or HEIC picture');

  const hash = createHash('sha256');
  await pipeline(createReadStream(draft), hash);
  return { id, mediaType, sizeBytes: (await stat(draft)).size, sha256: hash.digest('hex') };
}
