import type { PullPage, PushItem, PushResult } from '@butcher/domain';
import { RequestFailure, type SyncApi } from '../../mobile/services/sync/surroundings';
import { buildApp } from '../../server/src/app';
import type { Queries } from '../../server/src/db/schema';
import type { TestServer } from '../../server/src/testing';
import type { VirtualClock } from './virtualClock';

/** As in the app's HTTP client. */
const TIMEOUT_MS = 15_000;
const USUAL_DELAY_MS = 20;

/** What happens to one request. With none set it arrives and is answered promptly. */
export interface Switches {
  delayMs?: number;
  answerDelayMs?: number;
  /** The caller hears nothing until its timeout. */
  drop?: 'request' | 'answer';
  /** The caller gets an error at once, such as a proxy's 502, with the server untouched or its work done. */
  fail?: 'before' | 'after';
  /** The error's code. A 502 has none, and reaches the engine as NO_CONNECTION. */
  failCode?: string;
  /** A second copy arrives this much later. */
  doubleAfterMs?: number;
  /** Every item is rejected with this code, by a server that has no room to keep it. */
  reject?: string;
  /** The server dies with its work done but not committed. */
  crash?: boolean;
}

export interface SyncRequest {
  token: string;
  /** Absent in a pull. */
  items?: PushItem[];
  since?: string | null;
}

type Reply = { body: unknown } | { code: string };

/** The real server on an in-memory database, behind a network that misbehaves to order. */
export class StandIn {
  switches: (request: SyncRequest) => Switches = () => ({});
  private downUntil = 0;

  constructor(
    readonly server: TestServer,
    private readonly clock: VirtualClock,
  ) {
    server.context.now = () => new Date(clock.now);
  }

  apiFor(token: string): SyncApi {
    return {
      push: async (items) => ((await this.send({ token, items })) as { results: PushResult[] }).results,
      pull: (since) => this.send({ token, since }) as Promise<PullPage>,
    };
  }

  /** Nothing but the database survives. */
  async restart(downMs: number): Promise<void> {
    this.downUntil = this.clock.now + downMs;
    await this.server.api.close();
    this.server.api = await buildApp(this.server.context);
  }

  private send(request: SyncRequest): Promise<unknown> {
    const switches = this.switches(request);
    const { delayMs = USUAL_DELAY_MS, answerDelayMs = USUAL_DELAY_MS, drop, fail, doubleAfterMs } = switches;
    const failure = { code: switches.failCode ?? 'NO_CONNECTION' };
    const { clock } = this;

    return new Promise((resolve, reject) => {
      const cancelTimeout = clock.after(TIMEOUT_MS, () => reject(new RequestFailure('NO_CONNECTION')));
      if (drop === 'request') return;
      if (doubleAfterMs !== undefined) clock.after(delayMs + doubleAfterMs, () => this.serve(request, {}));
      clock.after(delayMs, async () => {
        const served = fail === 'before' ? failure : await this.serve(request, switches);
        const reply = fail ? failure : served;
        if (drop === 'answer') return;
        clock.after(answerDelayMs, () => {
          cancelTimeout();
          if ('body' in reply) resolve(reply.body);
          else reject(new RequestFailure(reply.code));
        });
      });
    });
  }

  private async serve({ token, items, since }: SyncRequest, { reject: code, crash }: Switches): Promise<Reply> {
    if (this.clock.now < this.downUntil) return { code: 'NO_CONNECTION' };
    if (items && code) {
      const error = { code, message: 'Rejected by the stand-in' };
      return { body: { results: items.map(({ clientId }) => ({ clientId, status: 'rejected', error, kept: false })) } };
    }
    if (crash) this.loseWrites();
    const response = await this.server.api.inject({
      headers: { authorization: `Bearer ${token}` },
      ...(items
        ? { method: 'POST', url: '/sync/push', payload: { items } }
        : { method: 'GET', url: '/sync', query: since ? { since } : {} }),
    });
    if (crash) {
      Reflect.deleteProperty(this.server.context.database, 'write');
      return { code: 'NO_CONNECTION' };
    }
    const body = response.json<{ error: { code: string } }>();
    if (response.statusCode >= 500) throw new Error(`The server failed: ${response.body}`);
    return response.statusCode === 200 ? { body } : body.error;
  }

  private loseWrites(): void {
    const { database } = this.server.context;
    database.write = async <Result>(work: (tx: Queries) => Promise<Result>): Promise<Result> => {
      const tx = await database.queries.startTransaction().execute();
      return work(tx).finally(() => tx.rollback().execute());
    };
  }
}
