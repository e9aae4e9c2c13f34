import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { expect } from '@playwright/test';
import { ApiClient } from '../../server/src/testing/apiClient';

const CLI = fileURLToPath(new URL('../../dist/cli.js', import.meta.url));

/** The built `butcher-shop serve`, on a free port with a data folder of its own. */
export class RunningServer {
  url = '';
  private output = '';

  private constructor(
    private readonly child: ChildProcess,
    private readonly dataDir: string,
  ) {
    child.stdout?.on('data', (chunk: Buffer) => (this.output += chunk.toString()));
  }

  static async start(): Promise<RunningServer> {
    const dataDir = await mkdtemp(join(tmpdir(), 'butcher-e2e-'));
    const child = spawn(process.execPath, [CLI, 'serve'], {
      env: { PORT: '0', DATA_DIR: dataDir },
      stdio: ['ignore', 'pipe', 'inherit'],
    });
    const server = new RunningServer(child, dataDir);
    server.url = await server.takeFromOutput(/Open (\S+)\/app\//);
    return server;
  }

  /** The next code that the server prints for the address. */
  codeFor(email: string): Promise<string> {
    return this.takeFromOutput(new RegExp(`Sign-in code for ${email}: (\\d{8})`));
  }

  signIn(email: string): Promise<ApiClient> {
    const client = new ApiClient(async (method, path, body, token) => {
      const headers = {
        ...(body && { 'content-type': 'application/json' }),
        ...(token && { authorization: `Bearer ${token}` }),
      };
      const response = await fetch(this.url + path, { method, headers, body: body && JSON.stringify(body) });
      return { status: response.status, body: JSON.parse((await response.text()) || 'null') as unknown };
    });
    return client.signIn(email, () => this.codeFor(email));
  }

  async stop(): Promise<void> {
    this.child.kill('SIGKILL');
    await once(this.child, 'exit');
    await rm(this.dataDir, { recursive: true });
  }

  private async takeFromOutput(pattern: RegExp): Promise<string> {
    await expect.poll(() => this.output, { intervals: [25], timeout: 30_000 }).toMatch(pattern);
    const found = pattern.exec(this.output)?.[1] ?? '';
    this.output = this.output.replace(pattern, '');
    return found;
  }
}
