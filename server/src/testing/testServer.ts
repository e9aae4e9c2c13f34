import { generateX25519Identity } from 'age-encryption';
import { randomUUID } from 'node:crypto';
import { rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { buildApp } from '../app';
import { JobQueue } from '../backups/jobQueue';
import type { ServerContext } from '../context';
import type { DatabaseLocation } from '../db/database';
import { FileStore } from '../files/fileStore';
import type { Api } from '../http/api';
import { terminalMailer } from '../mail/mailer';
import { openDatabase } from '../upgrade/openDatabase';
import { ApiUser } from './apiUser';
import { emptyDatabase } from './testDatabase';

/** The real server in this process, with a clock that tests move and a mailbox that they read. */
export class TestServer {
  api!: Api;
  context!: ServerContext;
  time = Date.parse('2027-01-06T08:00:00.000Z');
  readonly codes = new Map<string, string>();

  static async start(location?: DatabaseLocation, overrides?: Partial<ServerContext>): Promise<TestServer> {
    const server = new TestServer();
    server.context = {
      database: await openDatabase(location ?? (await emptyDatabase())),
      // The simulation seeds its ids, so two of its processes draw the same one.
      files: new FileStore(join(tmpdir(), `butcher-files-${process.pid}-${randomUUID()}`)),
      backupKey: await generateX25519Identity(),
      jobs: new JobQueue(),
      signUp: 'open',
      mailer: { ...terminalMailer, sendSignInCode: async (email, code) => void server.codes.set(email, code) },
      now: () => new Date(server.time),
      ...overrides,
    };
    server.api = await buildApp(server.context);
    return server;
  }

  client(): ApiUser {
    return new ApiUser(async (method, url, payload, token) => {
      const response = await this.api.inject({
        method,
        url,
        payload,
        headers: token ? { authorization: `Bearer ${token}` } : {},
      });
      return { status: response.statusCode, body: response.body ? response.json<unknown>() : null };
    }, this.context.now);
  }

  signIn(email: string): Promise<ApiUser> {
    return this.client().signIn(email, () => this.codes.get(email) ?? '');
  }

  async hire(owner: ApiUser, branchIds: string[], role?: 'manager'): Promise<{ cashier: ApiUser; memberId: string }> {
    const { id, email } = await owner.run('member.invite', {
      id: randomUUID(),
      email: `${randomUUID()}@example.com`,
      branchIds,
      role,
    });
    return { cashier: await this.signIn(email), memberId: id };
  }

  /** A new business with one branch and one cashier. */
  async openShop(
    setup?: object,
  ): Promise<{ owner: ApiUser; cashier: ApiUser; memberId: string; businessId: string; branchId: string }> {
    const owner = await this.signIn(`${randomUUID()}@example.com`);
    const business = await owner.setUpBusiness(setup);
    return { owner, ...business, ...(await this.hire(owner, [business.branchId])) };
  }

  async stop(): Promise<void> {
    await this.api.close();
    await this.context.database.close();
    await rm(this.context.files.root, { recursive: true, force: true });
  }
}
