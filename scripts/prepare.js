// npm runs this for `npm pack` and for an install from a git URL, which both need dist/. It also runs it after a plain
// install in a clone, which does not. For a git URL, npm was started somewhere outside the clone.
import { realpathSync } from 'node:fs';
import { relative } from 'node:path';

const { npm_command: command, INIT_CWD: startedIn = '.' } = process.env;
if (command === 'pack' || command === 'publish' || relative('.', realpathSync(startedIn)).startsWith('..')) {
  await import('./install.js');
  process.argv.push('--if-stale');
  await import('./build.js');
}
