// A backup is gzipped JSON lines inside an age file: a header, then each table's pages.
import { Decrypter, Encrypter, identityToRecipient } from 'age-encryption';
import { createReadStream, createWriteStream } from 'node:fs';
import { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { ReadableStream as NodeReadableStream } from 'node:stream/web';
import { constants, createGunzip, createGzip } from 'node:zlib';
import { NO_ROWS, TableRows, type BusinessTable, type Page } from '../db/businessTables';
import { isKnownSchema, SCHEMA } from '../db/migrate';
import { COLLECTIONS } from '../db/rowCodec';
import type { Queries } from '../db/schema';
import { HttpProblem } from '../http/errors';
import { fitRows } from '../upgrade/upgradeBooks';
import type { ReportProgress } from './jobQueue';

const BACKED_UP: BusinessTable[] = [...COLLECTIONS, 'appliedCommands', 'photos'];

export interface BackupHeader {
  schema: string;
  backupId: string;
  businessId: string;
  createdAt: string;
  /** The business's version at that instant. */
  version: number;
  rowCount: number;
}

export interface TablePage extends Page {
  table: BusinessTable;
}

// Node 20's Readable.toWeb counts chunks against a limit meant for bytes, and so reads far ahead.
const asWebStream = (source: AsyncIterable<Uint8Array>): ReadableStream<Uint8Array> =>
  NodeReadableStream.from(source) as ReadableStream<Uint8Array>;
// Node's web streams can be iterated, although the DOM's types do not say so.
const asChunks = (stream: ReadableStream<Uint8Array>): AsyncIterable<Uint8Array> =>
  stream as unknown as AsyncIterable<Uint8Array>;

export const unreadable = (why: string): HttpProblem => new HttpProblem('BACKUP_UNREADABLE', `The backup ${why}`);

/** Writes the business's books as `tx` sees them. */
export async function writeBackupFile(
  tx: Queries,
  { path, key }: { path: string; key: string },
  about: Pick<BackupHeader, 'backupId' | 'businessId' | 'createdAt'>,
  report: ReportProgress,
): Promise<BackupHeader> {
  const { version } = await tx
    .selectFrom('heads')
    .select('version')
    .where('businessId', '=', about.businessId)
    .executeTakeFirstOrThrow();
  const tables = BACKED_UP.map((table) => new TableRows(tx, about.businessId, table));
  const header = { schema: SCHEMA, ...about, version, rowCount: 0 };
  for (const table of tables) header.rowCount += await table.count();

  async function* lines(): AsyncGenerator<string> {
    yield `${JSON.stringify(header)}\n`;
    let done = 0;
    for (const source of tables) {
      for await (const page of source.pages()) {
        yield `${JSON.stringify({ table: source.table, ...page } satisfies TablePage)}\n`;
        report((done += page.rows.length) / header.rowCount);
      }
    }
  }

  const encrypter = new Encrypter();
  encrypter.addRecipient(await identityToRecipient(key));
  await pipeline(
    Readable.from(lines(), { highWaterMark: 1 }),
    createGzip({ level: constants.Z_BEST_SPEED, chunkSize: 64 * 1024 }),
    async function* (zipped: AsyncIterable<Uint8Array>) {
      yield* asChunks(await encrypter.encrypt(asWebStream(zipped)));
    },
    createWriteStream(path),
  );
  return header;
}

/** Each piece is authenticated before it is read, but a cut-off end shows only at the end. */
async function* readLines(path: string, key: string): AsyncGenerator<unknown> {
  const file = createReadStream(path);
  try {
    const decrypter = new Decrypter();
    decrypter.addIdentity(key);
    const zipped = asChunks(await decrypter.decrypt(asWebStream(file)));
    const text = createGunzip({ chunkSize: 64 * 1024 }).setEncoding('utf8');
    // A failure also ends `text` with the same error, which the loop throws.
    pipeline(zipped, text).catch(() => undefined);

    let unfinished = '';
    for await (const chunk of text as AsyncIterable<string>) {
      const [first, ...rest] = chunk.split('\n');
      const lines = [unfinished + first, ...rest];
      unfinished = lines.pop() ?? '';
      for (const line of lines) yield JSON.parse(line);
    }
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code === 'ENOENT') throw unreadable('file is missing');
    throw unreadable('is damaged, incomplete, or was made with another key');
  } finally {
    file.destroy();
  }
}

export interface OpenedBackup {
  header: BackupHeader;
  /** Pages that cover every table, as today's tables take them. It may throw part-way. */
  pages(report?: ReportProgress): AsyncGenerator<TablePage, void>;
}

export async function withBackupFile<Result>(
  { path, key }: { path: string; key: string },
  work: (backup: OpenedBackup) => Promise<Result>,
): Promise<Result> {
  const lines = readLines(path, key);
  try {
    const header = (await lines.next()).value as BackupHeader | undefined;
    if (!header || !isKnownSchema(header.schema)) throw unreadable('was made by a newer version of the server');
    return await work({
      header,
      async *pages(report) {
        const unlisted = new Set(BACKED_UP);
        let done = 0;
        for await (const page of lines as AsyncIterable<TablePage>) {
          const rows = fitRows(header.schema, page.table, page.rows);
          if (rows) yield { ...page, rows };
          unlisted.delete(page.table);
          report?.((done += page.rows.length) / header.rowCount);
        }
        // Tables that are newer than the backup.
        for (const table of unlisted) yield { table, ...NO_ROWS };
      },
    });
  } finally {
    await lines.return(undefined);
  }
}
