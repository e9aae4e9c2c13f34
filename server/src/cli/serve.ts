import { mkdirSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { buildApp } from '../app';
import { Database } from '../db/database';
import { terminalMailer } from '../mail/mailer';
import { databaseLocation } from './databaseLocation';

export async function serve(): Promise<void> {
  const { HOST = '127.0.0.1', PORT = '8080', DATA_DIR = './data' } = process.env;
  process.umask(0o077);
  mkdirSync(DATA_DIR, { recursive: true });
  const database = await Database.open(databaseLocation());

  const webRoot = fileURLToPath(new URL('web', import.meta.url));
  const api = await buildApp(
    { database, mailer: terminalMailer, now: () => new Date() },
    { webRoot, logger: { level: 'warn' } },
  );
  api.addHook('onClose', () => database.close());
  const address = await api.listen({ host: HOST, port: Number(PORT) });
  console.log(`Butcher Shop is running. Open ${address}/app/`);
  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => void api.close());
}
