import { IMPORT_LIMITS, type ImportChoices, type ImportPreview, type ImportResult } from '@butcher/domain';
import { request } from '../core/http';
import { syncNow } from '../core/openBooks';
import type { PickedFile } from '../device/spreadsheetPicker';
import { RequestFailure } from '../sync/surroundings';
import { handInQueue } from './safety';

/** A large file over a bad connection, and then thousands of rows to book. */
const IMPORT_TIMEOUT_MS = 5 * 60_000;

async function sendFile<Answer>(url: string, file: PickedFile, choices: ImportChoices): Promise<Answer> {
  if (file.sizeBytes > IMPORT_LIMITS.fileMb * 2 ** 20)
    throw new RequestFailure('TOO_LARGE', { reason: 'fileTooLarge' });
  // A product that only this phone knows of would be added a second time.
  await handInQueue();
  const data = new FormData();
  for (const [name, value] of Object.entries(choices))
    if (value !== undefined) data.append(name, typeof value === 'string' ? value : JSON.stringify(value));
  data.append('file', file.uploadPart);
  // Without the header, axios on Android labels the body as a URL-encoded form.
  const headers = { 'Content-Type': 'multipart/form-data' };
  return request({ method: 'POST', url, data, headers, timeout: IMPORT_TIMEOUT_MS });
}

export function fetchImportPreview(file: PickedFile, choices: ImportChoices): Promise<ImportPreview> {
  return sendFile('/imports/preview', file, choices);
}

export async function confirmImport(file: PickedFile, choices: ImportChoices): Promise<ImportResult> {
  const result = await sendFile<ImportResult>('/imports', file, choices);
  await syncNow();
  return result;
}
