import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { gunzipSync } from 'node:zlib';
import { afterAll } from 'vitest';

export const samplePath = (name: string): string => fileURLToPath(new URL(`../../samples/${name}`, import.meta.url));

export const SAMPLE_KEY = readFileSync(samplePath('backup.key'), 'utf8').trim();

const folder = mkdtempSync(join(tmpdir(), 'butcher-sample-'));
afterAll(() => rmSync(folder, { recursive: true }));

/** The path of a fresh copy of a sample database. */
export function unpackedSample(name: string): string {
  const file = join(mkdtempSync(join(folder, name)), 'books.sqlite');
  writeFileSync(file, gunzipSync(readFileSync(samplePath(`${name}.sqlite.gz`))));
  return file;
}
