// First, so that every schema made after it is compiled to plain code.
import 'zod/compile';
import { program } from 'commander';
import { version } from '../../../package.json';
import { OperatorError } from '../operatorError';
import { check } from './check';
import { restore } from './restore';
import { serve } from './serve';
import { snapshot } from './snapshot';

const SETTINGS_HELP = `
Settings are environment variables:
  HOST, PORT                   where to listen (127.0.0.1, 8080)
  DATA_DIR                     database, files and backup key (./data)
  DATABASE_URL                 PostgreSQL in place of SQLite
  FILES_DIR, BACKUP_KEY        to keep the files and the key outside DATA_DIR
  TLS_CERT_FILE, TLS_KEY_FILE  serve HTTPS
  TRUST_PROXY                  the addresses of a proxy that ends HTTPS
  SMTP_URL, MAIL_FROM          send mail; without them, sign-in codes are printed
  SIGN_UP                      who may set up a business: open, or e-mail addresses
  LOG_LEVEL                    error, warn or info (warn)`;

program.name('butcher-shop').description("The server of a butcher's shop").version(version);
program.command('serve').description('serve the API and the web app').action(serve);
program.command('check').description('recompute stock, balances and totals from the ledgers').action(check);
program
  .command('snapshot <folder>')
  .description('copy a live SQLite install whole, into an empty folder')
  .action(snapshot);
program.command('restore <file>').description("bring a business's backup into a server that lacks it").action(restore);
program.addHelpText('after', SETTINGS_HELP);
await program.parseAsync().catch((error: unknown) => {
  if (error instanceof OperatorError) program.error(error.message);
  throw error;
});
