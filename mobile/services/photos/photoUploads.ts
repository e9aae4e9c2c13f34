import { Turns } from '@butcher/domain';
import { RequestFailure, type KeyValueStore } from '../sync/surroundings';

/** One user's photos that the server does not have yet. */
export interface PhotoShelf {
  ids(): Promise<string[]>;
  put(id: string, picture: { uri: string; base64?: string }): Promise<void>;
  uriOf(id: string): Promise<string>;
  uploadPart(id: string): Promise<Blob>;
  remove(id: string): Promise<void>;
}

interface PhotoPost {
  upload(id: string, file: Blob): Promise<unknown>;
  /** Each refused photo's id, with the refusal's code. */
  onRefusals(refused: ReadonlyMap<string, string>): void;
}

const DUE_PREFIX = 'photo/';
export const isDueMark = (key: string): boolean => key.startsWith(DUE_PREFIX);
/** The same bytes would get the same answer. */
const FINAL_REFUSALS = ['INVALID', 'TOO_LARGE', 'ALREADY_EXISTS'];

/** Holds photos until the server takes them. One becomes due only when a saved record names it. */
export class PhotoUploads {
  private readonly refused = new Map<string, string>();
  private readonly rounds = new Turns();
  private stopped = false;

  private constructor(
    private readonly shelf: PhotoShelf,
    private readonly store: KeyValueStore,
    private readonly post: PhotoPost,
    /** Each held photo, and whether it is due. */
    private readonly held: Map<string, boolean>,
  ) {}

  static async open(shelf: PhotoShelf, store: KeyValueStore, post: PhotoPost): Promise<PhotoUploads> {
    const ids = await shelf.ids();
    const marks = await store.getMany(ids.map((id) => DUE_PREFIX + id));
    return new PhotoUploads(shelf, store, post, new Map(ids.map((id, index) => [id, !!marks[index]])));
  }

  async hold(id: string, picture: Parameters<PhotoShelf['put']>[1]): Promise<void> {
    await this.shelf.put(id, picture);
    this.held.set(id, false);
  }

  /** Null once the server has it. */
  async heldUri(id: string): Promise<string | null> {
    return this.held.has(id) ? this.shelf.uriOf(id) : null;
  }

  async markDue(isNamed: (id: string) => boolean): Promise<void> {
    const named = this.heldIds(false).filter(isNamed);
    for (const id of named) this.held.set(id, true);
    await Promise.all(named.map((id) => this.store.set(DUE_PREFIX + id, 'due')));
  }

  holdsUnsaved(): boolean {
    return this.heldIds(false).length > 0;
  }

  /** Drops the photos of forms that were never saved. */
  async dropUnused(isWanted: (id: string) => boolean): Promise<void> {
    for (const id of this.heldIds(false)) if (!isWanted(id)) await this.release(id);
  }

  /** Tries each due photo once. Whatever fails stays for the next call. */
  sendDue(): Promise<void> {
    return this.rounds.take(async () => {
      for (const id of this.heldIds(true)) {
        if (this.stopped || this.refused.has(id)) continue;
        try {
          await this.post.upload(id, await this.shelf.uploadPart(id));
          await this.release(id);
        } catch (error) {
          if (error instanceof RequestFailure && FINAL_REFUSALS.includes(error.code)) this.noteRefusal(id, error.code);
        }
      }
    });
  }

  /** For when the cause is gone, such as a proxy's limit on size. */
  sendAgain(id: string): Promise<void> {
    this.noteRefusal(id, null);
    return this.sendDue();
  }

  async release(id: string): Promise<void> {
    if (!this.held.delete(id)) return;
    this.noteRefusal(id, null);
    await this.shelf.remove(id);
    await this.store.remove([DUE_PREFIX + id]);
  }

  stop(): void {
    this.stopped = true;
  }

  async wipe(): Promise<void> {
    for (const id of [...this.held.keys()]) await this.release(id);
  }

  private heldIds(due: boolean): string[] {
    return [...this.held].flatMap(([id, isDue]) => (isDue === due ? [id] : []));
  }

  private noteRefusal(id: string, code: string | null): void {
    if (code) this.refused.set(id, code);
    else if (!this.refused.delete(id)) return;
    if (!this.stopped) this.post.onRefusals(new Map(this.refused));
  }
}
