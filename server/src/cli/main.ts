import { program } from 'commander';
import { version } from '../../../package.json';
import { OperatorError } from '../operatorError';
import { check } from './check';
import { serve } from './serve';

program.name('butcher-shop').description("The server of a butcher's shop").version(version);
program.command('serve').description('serve the API and the web app').action(serve);
program.command('check').description('recompute stock, balances and totals from the ledgers').action(check);
await program.parseAsync().catch((error: unknown) => {
  if (error instanceof OperatorError) program.error(error.message);
  throw error;
});
