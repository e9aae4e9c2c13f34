// Builds dist/: the server as one file, and the web app beside it. With --if-stale, only what is out of date.
import { build } from 'esbuild';
import { execFileSync } from 'node:child_process';
import { readdirSync, statSync } from 'node:fs';
import { join } from 'node:path';

const NOT_SOURCE = /^(node_modules|android|ios|\..*|.*\.test\.tsx?|expo-env\.d\.ts)$/;

function lastChange(path) {
  const stats = statSync(path, { throwIfNoEntry: false });
  if (!stats?.isDirectory()) return stats?.mtimeMs ?? 0;
  return Math.max(0, ...readdirSync(path).map((name) => (NOT_SOURCE.test(name) ? 0 : lastChange(join(path, name)))));
}

function needsBuilding(output, folder) {
  const sources = [folder, 'domain', 'package-lock.json'];
  return !process.argv.includes('--if-stale') || sources.some((source) => lastChange(source) > lastChange(output));
}

if (needsBuilding('dist/cli.js', 'server')) {
  await build({
    entryPoints: ['server/src/cli/main.ts'],
    outfile: 'dist/cli.js',
    bundle: true,
    platform: 'node',
    target: 'node20',
    format: 'esm',
    external: ['better-sqlite3', 'pg-native'],
    // The bundled CommonJS packages call require().
    banner: {
      js: "#!/usr/bin/env node\nimport { createRequire as requireFrom } from 'node:module';\nconst require = requireFrom(import.meta.url);",
    },
  });
}

if (needsBuilding('dist/web/index.html', 'mobile')) {
  execFileSync(process.execPath, ['scripts/expo.js', 'export', '--platform', 'web', '--output-dir', '../dist/web'], {
    stdio: 'inherit',
  });
}
