import { fields } from '@butcher/domain';
import { readFileSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { createSecureContext } from 'node:tls';
import { z } from 'zod';
import type { ServerContext } from '../context';
import type { DatabaseLocation } from '../db/database';
import { isLoopback } from '../http/security';
import { OperatorError } from '../operatorError';

export const BOOKS_FILE = 'books.sqlite';
export const FILES_FOLDER = 'files';
export const KEY_FILE = 'backup.key';

const storageSchema = z.object({
  DATA_DIR: z.string().default('./data'),
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'must start with postgres://')
    .optional(),
  FILES_DIR: z.string().optional(),
  BACKUP_KEY: z
    .string()
    .regex(/^(AGE-SECRET-KEY-|\.{0,2}\/)/, 'must be an age key, or a path that starts with / or ./')
    .optional(),
});

const proxyAddress = z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()]);

const serverSchema = z.object({
  HOST: z.string().default('127.0.0.1'),
  PORT: z
    .string()
    .refine((port) => /^\d+$/.test(port) && Number(port) <= 65_535, 'must be a number from 0 to 65535')
    .default('8080'),
  TLS_CERT_FILE: z.string().optional(),
  TLS_KEY_FILE: z.string().optional(),
  TRUST_PROXY: z
    .string()
    .transform((list) => list.split(/[\s,]+/))
    .refine(
      (addresses) => addresses.every((address) => proxyAddress.safeParse(address).success && !address.endsWith('/0')),
      "must list the proxy's addresses, such as 127.0.0.1 or 10.0.0.0/24",
    )
    .optional(),
  SMTP_URL: z
    .url({ protocol: /^smtps?$/, hostname: /./, error: 'must look like smtps://user:password@host' })
    .optional(),
  MAIL_FROM: z
    .string()
    .regex(/^([^\s<>@]+@[^\s<>@]+|[^<>\n]*<[^\s<>@]+@[^\s<>@]+>)$/, 'must be an address, or Name <address>')
    .optional(),
  SIGN_UP: z
    .string()
    .transform((list, context) => {
      if (list.toLowerCase() === 'open') return 'open' as const;
      const addresses = z.array(fields.email).safeParse(list.split(/[\s,]+/).filter(Boolean)).data;
      if (!addresses) context.addIssue('must be open, or e-mail addresses separated by commas');
      return addresses;
    })
    .optional(),
  LOG_LEVEL: z.enum(['error', 'warn', 'info'], 'must be error, warn or info').default('warn'),
});

export interface StorageSettings {
  dataDir: string;
  database: DatabaseLocation;
  filesDir: string;
  /** The key itself, or the path of its file. */
  backupKey: string;
}

export interface ServerSettings {
  host: string;
  port: number;
  tls?: { cert: Buffer; key: Buffer };
  trustProxy?: string[];
  mail?: { url: string; from: string };
  signUp: ServerContext['signUp'];
  logLevel: string;
}

/** A blank variable counts as unset. No message repeats a value, which may hold a password. */
function parse<Schema extends z.ZodType>(schema: Schema, env: NodeJS.ProcessEnv): z.output<Schema> {
  const given = Object.entries(env).map(([name, value]) => [name, value?.trim() || undefined]);
  const { data, error } = schema.safeParse(Object.fromEntries(given));
  if (error) throw new OperatorError(error.issues.map(({ path, message }) => `${path.join()} ${message}.`).join('\n'));
  return data;
}

/** Runs a step that rests on a setting, and names that setting if it fails. */
export async function blaming<Result>(setting: string, step: () => Result | Promise<Result>): Promise<Result> {
  try {
    return await step();
  } catch (error) {
    const { message, code } = error as NodeJS.ErrnoException;
    throw new OperatorError(`${setting} cannot be used: ${message || code}`);
  }
}

export function storageSettings(env = process.env): StorageSettings {
  const { DATA_DIR, DATABASE_URL, FILES_DIR, BACKUP_KEY } = parse(storageSchema, env);
  const dataDir = resolve(DATA_DIR);
  return {
    dataDir,
    database: DATABASE_URL
      ? { engine: 'postgres', url: DATABASE_URL }
      : { engine: 'sqlite', file: join(dataDir, BOOKS_FILE) },
    filesDir: resolve(FILES_DIR ?? join(dataDir, FILES_FOLDER)),
    backupKey: BACKUP_KEY ?? join(dataDir, KEY_FILE),
  };
}

async function readCertificate(certFile: string, keyFile: string): Promise<ServerSettings['tls']> {
  const cert = await blaming('TLS_CERT_FILE', () => readFileSync(certFile));
  const key = await blaming('TLS_KEY_FILE', () => readFileSync(keyFile));
  await blaming('TLS_CERT_FILE with TLS_KEY_FILE', () => createSecureContext({ cert, key }));
  return { cert, key };
}

export async function serverSettings(env = process.env): Promise<ServerSettings> {
  const given = parse(serverSchema, env);
  const { HOST, PORT, TLS_CERT_FILE, TLS_KEY_FILE, TRUST_PROXY, SMTP_URL, MAIL_FROM, SIGN_UP, LOG_LEVEL } = given;
  for (const [one, other] of [
    ['TLS_CERT_FILE', 'TLS_KEY_FILE'],
    ['SMTP_URL', 'MAIL_FROM'],
  ] as const) {
    if (!given[one] !== !given[other]) throw new OperatorError(`${one} and ${other} must be set together.`);
  }
  if (!isLoopback(HOST) && !TLS_CERT_FILE && !TRUST_PROXY)
    throw new OperatorError(
      'HOST is not a loopback address, so it needs HTTPS. Set TLS_CERT_FILE and TLS_KEY_FILE, or TRUST_PROXY.',
    );
  return {
    host: HOST,
    port: Number(PORT),
    tls: TLS_CERT_FILE && TLS_KEY_FILE ? await readCertificate(TLS_CERT_FILE, TLS_KEY_FILE) : undefined,
    trustProxy: TRUST_PROXY,
    mail: SMTP_URL && MAIL_FROM ? { url: SMTP_URL, from: MAIL_FROM } : undefined,
    // Any other host needs one of these two.
    signUp: SIGN_UP ?? (TLS_CERT_FILE || TRUST_PROXY ? [] : 'open'),
    logLevel: LOG_LEVEL,
  };
}
