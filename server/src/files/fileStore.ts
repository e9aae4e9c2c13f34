import { DAY_MS } from '@butcher/domain';
import { randomUUID } from 'node:crypto';
import { mkdir, open, readdir, rename, rm, stat } from 'node:fs/promises';
import { dirname, join } from 'node:path';

export type Shelf = 'photos' | 'backups' | 'incoming';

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

  /** Deletes the drafts that a killed process left. A newer one may be another process's work in hand. */
  async dropOldDrafts(businessId: string): Promise<void> {
    const folder = this.pathOf(businessId, 'incoming');
    await mkdir(folder, { recursive: true });
    for (const name of await readdir(folder)) {
      const path = join(folder, name);
      if ((await stat(path)).mtimeMs < Date.now() - DAY_MS) await rm(path);
    }
  }

  erase(businessId: string): Promise<void> {
    return rm(join(this.root, businessId), { recursive: true, force: true });
  }
}
