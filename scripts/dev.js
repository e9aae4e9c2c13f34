// Serves the API and the web app, and rebuilds whichever has changed.
// To see a change, reload with Shift held, which passes by the service worker.
import { spawn, spawnSync } from 'node:child_process';
import { watch } from 'node:fs';

const rebuild = () => spawnSync(process.execPath, ['scripts/build.js', '--if-stale'], { stdio: 'inherit' });

rebuild();
spawn(process.execPath, ['--watch', 'dist/cli.js', 'serve'], { stdio: 'inherit' });

let settling;
for (const folder of ['domain/src', 'server/src', 'mobile']) {
  watch(folder, { recursive: true }, () => {
    clearTimeout(settling);
    settling = setTimeout(rebuild, 200);
  });
}
