import type { Actor, Collection, CommandType, Payload, Rows, SignedIn } from '@butcher/domain';
import type { KeyValueStore, Surroundings } from '../../mobile/services/sync/surroundings';
import { SyncEngine, type SaveResult } from '../../mobile/services/sync/syncEngine';
import type { Ending, SyncState } from '../../mobile/stores/syncState';
import { signIn } from '../../server/src/auth/signIn';
import type { World } from './world';

/** One save, as its user saw it. `result` stays null if the app died first, and then either outcome is right. */
export interface Attempt {
  clientId: string | null;
  type: CommandType;
  payload: object;
  result: SaveResult | null;
}

/** One person's real sync engine, on a phone that can be killed, filled up and set to the wrong time. */
export class Phone {
  readonly disk = new Map<string, string>();
  readonly attempts: Attempt[] = [];
  /** The clientIds of saved sales that the screen at some moment did not show. */
  readonly unshownSales = new Set<string | null>();
  /** Everyone who is signed in on the same handset, this person included. */
  sharers: Phone[] = [this];
  session: SignedIn | null = null;
  engine: SyncEngine | null = null;
  /** What the screen shows. Null unless the app is running. */
  state: SyncState | null = null;
  ending: Ending | null = null;
  running = false;
  busy = false;
  clockErrorMs = 0;
  /** How many more values the disk has room for. */
  room = Infinity;
  /** The app dies after this many more single writes or removals. */
  writesToLive = Infinity;
  onShow = (_state: SyncState): void => undefined;
  onWrite = (_value: string): void => undefined;
  /** Timers and I/O begun in an earlier life never complete. */
  private life = 0;

  constructor(
    private readonly world: World,
    readonly email: string,
  ) {}

  rows<C extends Collection & keyof SyncState['tables']>(collection: C): Rows[C][] {
    return [...(this.state?.tables[collection].rows.values() ?? [])] as Rows[C][];
  }

  /** Someone who was removed gets a token to hand in what the phone still holds. */
  async signIn(): Promise<void> {
    const { businessId, standIn } = this.world;
    const session = await signIn(standIn.server.context, this.email);
    if (session.businessId) this.session = session;
    else if (this.disk.size > 0) {
      const user = Object.assign(standIn.server.client(), { session });
      this.session = (await user.post<SignedIn>(`/account/hand-in/${businessId}`, {})).body;
    }
  }

  async start(): Promise<void> {
    if (!this.session || this.running) return;
    this.running = true;
    this.ending = null;
    const { businessId, userId, role, branchIds, token } = this.session;
    this.engine = await SyncEngine.open(this.surroundings(token), { businessId, userId, role, branchIds } as Actor, {
      onChange: (state) => this.onShow((this.state = state)),
      onEnded: (ending) => {
        this.kill();
        this.session = null;
        this.ending = ending;
      },
    });
  }

  kill(): void {
    this.life += 1;
    this.engine = this.state = null;
    this.running = this.busy = false;
    this.writesToLive = Infinity;
  }

  async signOut(): Promise<void> {
    this.busy = true;
    const { engine } = this;
    await engine?.stop();
    this.session = null;
    await engine?.keepOnlyUnsent();
    this.kill();
  }

  async save<Type extends CommandType>(type: Type, payload: Payload<Type>): Promise<SaveResult> {
    if (!this.engine) throw new Error(`The app of ${this.email} is not running`);
    const attempt: Attempt = { clientId: null, type, payload, result: null };
    this.attempts.push(attempt);
    this.busy = true;
    attempt.result = await this.engine.save(type, payload);
    this.busy = false;
    return attempt.result;
  }

  private surroundings(token: string): Surroundings {
    const { clock, dice, standIn } = this.world;
    const { life } = this;
    const api = standIn.apiFor(token);
    const ifAlive = <Result>(work: Promise<Result>): Promise<Result> =>
      work.finally(() => life === this.life || new Promise(() => undefined));
    return {
      store: this.store(),
      api: { push: (items) => ifAlive(api.push(items)), pull: (since) => ifAlive(api.pull(since)) },
      now: () => clock.now + this.clockErrorMs,
      after: (delayMs, action) => clock.after(delayMs, () => void (life === this.life && action())),
      newId: () => {
        const id = dice.id();
        const attempt = this.attempts.at(-1);
        if (attempt) attempt.clientId = id;
        return id;
      },
      random: () => dice.between(0, 1),
    };
  }

  private store(): KeyValueStore {
    const { disk, life } = this;
    const { clock, dice } = this.world;
    const slowly = <Result>(work: () => Result): Promise<Result> =>
      new Promise((resolve) =>
        clock.after(dice.between(1, 12), () => {
          const result = life === this.life && work();
          if (life === this.life) resolve(result as Result);
        }),
      );
    const change = (apply: () => void): void => {
      if (life !== this.life) return;
      apply();
      if (--this.writesToLive <= 0) for (const sharer of this.sharers) sharer.kill();
    };

    return {
      keys: () => slowly(() => [...disk.keys()]),
      getMany: (keys) => slowly(() => keys.map((key) => disk.get(key) ?? null)),
      set: async (key, value) => {
        this.onWrite(value);
        const written = await slowly(() => {
          if (this.room <= 0) return false;
          if (!disk.has(key)) this.room -= 1;
          change(() => disk.set(key, value));
          return true;
        });
        if (!written) throw new Error('The disk is full');
      },
      remove: (keys) => slowly(() => keys.forEach((key) => change(() => (this.room += Number(disk.delete(key)))))),
    };
  }
}
