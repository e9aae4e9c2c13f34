import { program } from 'commander';
import { version } from '../../../package.json';
import { serve } from './serve';

program.name('butcher-shop').description("The server of a butcher's shop").version(version);
program.command('serve').description('serve the API and the web app').action(serve);
await program.parseAsync();
