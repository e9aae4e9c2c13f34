import { randomUUID } from 'node:crypto';
import { mkdir, open, readdir, rename, rm, stat, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { sha256 } from '../sha256';

export type Shelf = 'photos' | 'backups' | 'incoming';

const ERASURES = 'erased';

export async function flushToDisk(path: string): Promise<void> {
  const handle = await open(path);
  await handle.sync().finally(() => handle.close());
}

/** A folder for each business. A file is written under `incoming` and gets its name only once it is whole. */
export class FileStore {
  constructor(readonly root: string) {}

  pathOf(businessId: string, shelf: Shelf, name = ''): string {
    return join(this.root, businessId, shelf, name);
  }

  /** Lends a path to write to. Whatever is still there afterwards is deleted. */
  async withDraft<Result>(businessId: string, work: (draft: string) => Promise<Result>): Promise<Result> {
    const draft = this.pathOf(businessId, 'incoming', randomUUID());
    await mkdir(dirname(draft), { recursive: true });
    return work(draft).finally(() => rm(draft, { force: true }));
  }

  /** Resolves once the file would survive a power cut, so call it before committing a row that names the file. */
  async keep(draft: string, path: string): Promise<void> {
    await mkdir(dirname(path), { recursive: true });
    await flushToDisk(draft);
    await rename(draft, path);
    for (const folder of [dirname(path), dirname(dirname(path)), this.root]) await flushToDisk(folder);
  }

  /** Deletes the drafts that a killed process left: those that nobody has written to for `idleMs`. */
  async dropDrafts(businessId: string, idleMs: number): Promise<void> {
    const folder = this.pathOf(businessId, 'incoming');
    await mkdir(folder, { recursive: true });
    for (const name of await readdir(folder)) {
      const path = join(folder, name);
      // A draft in hand may be kept or deleted at any moment.
      const found = await stat(path).catch(() => null);
      if (found && found.mtimeMs <= Date.now() - idleMs) await rm(path, { force: true });
    }
  }

  /** Beside the backups and not in the database, so that it lasts as long as they do. It is an id's hash and nothing more. */
  async noteErasure(id: string): Promise<void> {
    const folder = join(this.root, ERASURES);
    await mkdir(folder, { recursive: true });
    await writeFile(join(folder, sha256(id)), '', { flush: true });
    for (const path of [folder, this.root]) await flushToDisk(path);
  }

  /** Tells whether `<businessId>`, or the person `<businessId>.<memberId>`, was erased. */
  async erasures(): Promise<{ has(id: string): boolean }> {
    const folder = join(this.root, ERASURES);
    await mkdir(folder, { recursive: true });
    const hashes = new Set(await readdir(folder));
    return { has: (id) => hashes.has(sha256(id)) };
  }

  erase(businessId: string): Promise<void> {
    return rm(join(this.root, businessId), { recursive: true, force: true });
  }
}
