/**
 * esbuild's options for a program that holds the server, as one file.
 * @param {string} entryPoint
 * @param {string} outfile
 * @returns {import('esbuild').BuildOptions}
 */
export function serverBundle(entryPoint, outfile) {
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
