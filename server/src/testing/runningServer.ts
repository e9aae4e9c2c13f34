import { spawn, type ChildProcessByStdio } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { Readable } from 'node:stream';
import { ApiUser } from './apiUser';

type ServerProcess = ChildProcessByStdio<null, Readable, null>;

/** `butcher-shop serve` as a process, on a free port with a data folder of its own. */
export class RunningServer {
  url = '';
  private output = '';

  private constructor(
    readonly child: ServerProcess,
    readonly dataDir: string,
    private readonly run: (command: string) => ServerProcess,
  ) {
    child.stdout.on('data', (chunk: Buffer) => (this.output += chunk.toString()));
  }

  /** `nodeArguments` name the command: the built file, or the source with its loader. */
  static start(...nodeArguments: string[]): Promise<RunningServer> {
    return RunningServer.startWith({}, ...nodeArguments);
  }

  /** With settings of its own. A `DATA_DIR` among them is deleted at the stop, like any other. */
  static async startWith(env: Record<string, string>, ...nodeArguments: string[]): Promise<RunningServer> {
    const dataDir = env.DATA_DIR ?? (await mkdtemp(join(tmpdir(), 'butcher-test-')));
    const run = (command: string): ServerProcess =>
      spawn(process.execPath, [...nodeArguments, command], {
        env: { ...env, PORT: '0', DATA_DIR: dataDir },
        stdio: ['ignore', 'pipe', 'inherit'],
      });
    const server = new RunningServer(run('serve'), dataDir, run);
    server.url = await server.takeFromOutput(/Open (\S+)\/app\//);
    return server;
  }

  /** The next code that the server prints for the address. */
  codeFor(email: string): Promise<string> {
    return this.takeFromOutput(new RegExp(`Sign-in code for ${email}: (\\d{8})`));
  }

  client(): ApiUser {
    return new ApiUser(async (method, path, body, token) => {
      const headers = {
        ...(body && { 'content-type': 'application/json' }),
        ...(token && { authorization: `Bearer ${token}` }),
      };
      const response = await fetch(this.url + path, { method, headers, body: body && JSON.stringify(body) });
      return { status: response.status, body: JSON.parse((await response.text()) || 'null') as unknown };
    });
  }

  signIn(email: string): Promise<ApiUser> {
    return this.client().signIn(email, () => this.codeFor(email));
  }

  /** Runs `butcher-shop check` on its books, and resolves to the exit code. */
  async check(): Promise<number> {
    const checking = this.run('check');
    checking.stdout.resume();
    return (await once(checking, 'exit'))[0] as number;
  }

  async stop(): Promise<void> {
    this.child.kill('SIGKILL');
    await once(this.child, 'exit');
    await rm(this.dataDir, { recursive: true });
  }

  private async takeFromOutput(pattern: RegExp): Promise<string> {
    while (!pattern.test(this.output)) await once(this.child.stdout, 'data');
    const found = pattern.exec(this.output)?.[1] ?? '';
    this.output = this.output.replace(pattern, '');
    return found;
  }
}
