import {
  LIMITS,
  type CommandType,
  type Payload,
  type PullPage,
  type PushItem,
  type PushResult,
  type SignedIn,
} from '@butcher/domain';
import { randomUUID } from 'node:crypto';

export interface Answer<Body> {
  status: number;
  body: Body;
}

export type Transport = (
  method: 'GET' | 'POST',
  url: string,
  body: object | undefined,
  token: string | undefined,
) => Promise<Answer<unknown>>;

/** One person calling the API. The transport decides whether that is in process or over HTTP. */
export class ApiUser {
  session: SignedIn | undefined;

  constructor(
    private readonly transport: Transport,
    private readonly now: () => Date = () => new Date(),
  ) {}

  get<Body>(url: string): Promise<Answer<Body>> {
    return this.transport('GET', url, undefined, this.session?.token) as Promise<Answer<Body>>;
  }

  post<Body>(url: string, body?: object): Promise<Answer<Body>> {
    return this.transport('POST', url, body, this.session?.token) as Promise<Answer<Body>>;
  }

  async signIn(email: string, readCode: (email: string) => string | Promise<string>): Promise<this> {
    await this.post('/auth/request', { email });
    this.session = succeeded(await this.post<SignedIn>('/auth/verify', { email, code: await readCode(email) }));
    return this;
  }

  async setUpBusiness(setup: object = {}): Promise<{ businessId: string; branchId: string }> {
    const defaults = { name: 'Al Noor Butchers', currency: 'SAR', timeZone: 'Asia/Riyadh', branchName: 'Main Street' };
    return succeeded(await this.post<{ businessId: string; branchId: string }>('/business', { ...defaults, ...setup }));
  }

  item<Type extends CommandType>(type: Type, payload: Payload<Type>, overrides: Partial<PushItem> = {}): PushItem {
    return { clientId: randomUUID(), type, at: this.now().toISOString(), offline: false, payload, ...overrides };
  }

  async push(...items: unknown[]): Promise<PushResult[]> {
    return succeeded(await this.post<{ results: PushResult[] }>('/sync/push', { items })).results;
  }

  /** In as many pushes as it takes. Resolves to how many items had each status or error. */
  async pushAll(items: unknown[]): Promise<Record<string, number>> {
    const counts: Record<string, number> = {};
    for (let from = 0; from < items.length; from += LIMITS.pushItems) {
      for (const result of await this.push(...items.slice(from, from + LIMITS.pushItems))) {
        const outcome = result.status === 'rejected' ? result.error.code : result.status;
        counts[outcome] = (counts[outcome] ?? 0) + 1;
      }
    }
    return counts;
  }

  /** Pushes one command, fails unless it is applied, and hands its payload back. */
  async run<Type extends CommandType, Given extends Payload<Type>>(
    type: Type,
    payload: Given,
    overrides?: Partial<PushItem>,
  ): Promise<Given> {
    const [result] = await this.push(this.item(type, payload, overrides));
    if (result?.status !== 'applied') throw new Error(`${type} was not applied: ${JSON.stringify(result)}`);
    return payload;
  }

  async pull(since?: string): Promise<PullPage> {
    return succeeded(await this.get<PullPage>(since ? `/sync?since=${since}` : '/sync'));
  }
}

function succeeded<Body>({ status, body }: Answer<Body>): Body {
  if (status >= 300) throw new Error(`The server answered ${status}: ${JSON.stringify(body)}`);
  return body;
}
