import { IMPORT_LIMITS, importChoicesSchema, invalidInput, type ImportChoices } from '@butcher/domain';
import type { FastifyRequest } from 'fastify';
import { createWriteStream } from 'node:fs';
import { pipeline } from 'node:stream/promises';
import { HttpProblem } from '../http/errors';
import { fileProblem } from './fileFaults';

const FILE_BYTES = IMPORT_LIMITS.fileMb * 2 ** 20;
const FORM_OVERHEAD_BYTES = 16 * 1024;
const FORM_LIMITS = { fileSize: FILE_BYTES, files: 1, parts: 12, fieldSize: 1000 };

const invalid = (field: string, why: string): HttpProblem => new HttpProblem('INVALID', `${field}: ${why}`, { field });

async function readForm(request: FastifyRequest, draft: string): Promise<Map<string, unknown>> {
  const form = new Map<string, unknown>();
  let hasFile = false;
  try {
    for await (const part of request.parts({ limits: FORM_LIMITS })) {
      if (part.type === 'field') form.set(part.fieldname, part.value);
      // A stream that the parser has already given up on would never end.
      else if (part.file.destroyed) throw invalid('file', 'Send one whole file');
      else {
        await pipeline(part.file, createWriteStream(draft));
        if (part.file.truncated) throw fileProblem('fileTooLarge');
        hasFile = part.fieldname === 'file';
      }
    }
  } catch (error) {
    // The parser's errors have no status, and unlike the disk's they name no system call.
    if (error instanceof HttpProblem || (error instanceof Error && 'syscall' in error)) throw error;
    throw invalid('body', 'Send a multipart form with a kind and one file');
  }
  if (!hasFile) throw invalid('file', 'The form has no file');
  return form;
}

function parseColumns(columns: unknown): unknown {
  try {
    return typeof columns === 'string' ? JSON.parse(columns) : columns;
  } catch {
    throw invalid('columns', 'Not JSON');
  }
}

/** Streams the form's file to `draft`, and returns what was sent beside it. */
export async function receiveImport(request: FastifyRequest, draft: string): Promise<ImportChoices> {
  if (Number(request.headers['content-length']) > FILE_BYTES + FORM_OVERHEAD_BYTES) throw fileProblem('fileTooLarge');
  const form = await readForm(request, draft);
  const choices = importChoicesSchema.safeParse({
    ...Object.fromEntries(form),
    columns: parseColumns(form.get('columns')),
  });
  if (choices.success) return choices.data;
  const { field, reason } = invalidInput(choices.error).details;
  throw invalid(String(field), String(reason));
}
