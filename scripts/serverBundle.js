import { cpSync } from 'node:fs';
import { dirname } from 'node:path';

/**
 * esbuild's options for a program that holds the server, as one file. The workers' files are put beside it.
 * @param {string} entryPoint
 * @param {string} outfile
 * @returns {import('esbuild').BuildOptions}
 */
export function serverBundle(entryPoint, outfile) {
  const workers = new URL('../server/src/workers', import.meta.url);
  cpSync(workers, dirname(outfile), { recursive: true, filter: (path) => !path.endsWith('.ts') });
  return {
    entryPoints: [entryPoint],
    outfile,
    bundle: true,
    platform: 'node',
    target: 'node20',
    format: 'esm',
    external: ['better-sqlite3', 'pg-native'],
    // The bundled CommonJS packages call require().
    banner: {
      js: "#!/usr/bin/env node\nimport { createRequire as requireFrom } from 'node:module';\nconst require = requireFrom(import.meta.url);",
    },
  };
}
