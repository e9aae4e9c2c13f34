import { transformAsync } from '@babel/core';
import { build } from 'esbuild';
import { execFileSync } from 'node:child_process';
import { mkdirSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';

const { resolve } = createRequire(import.meta.url);
const BINARIES: Record<string, string | undefined> = {
  'linux x64': 'linux64-bin',
  'darwin x64': 'osx-bin',
  'darwin arm64': 'osx-bin',
};
const binaries = BINARIES[`${process.platform} ${process.arch}`];

/** Its makers publish it for these machines alone. */
export const hasHermes = binaries !== undefined;

/** Calls an exported async function on a real Hermes VM, compiled as the app is. Its argument and result are JSON. */
export async function onHermes<Result>(file: string, name: string, argument: unknown): Promise<Result> {
  const contents = `
    import './simulation/hermes/standIns';
    import { ${name} } from './${file}';
    ${name}(${JSON.stringify(argument)}).then((result) => print(JSON.stringify(result)), (error) => print(error.stack));`;
  const { outputFiles } = await build({ stdin: { contents, resolveDir: '.' }, bundle: true, write: false });
  const compiled = await transformAsync(outputFiles[0]?.text ?? '', {
    filename: 'bundle.js',
    presets: [[resolve('babel-preset-expo', { paths: [resolve('expo/package.json')] }), { enableBabelRuntime: false }]],
    caller: { name: 'metro', bundler: 'metro', platform: 'android', engine: 'hermes' } as { name: string },
    configFile: false,
    babelrc: false,
    compact: false,
  });
  mkdirSync('build', { recursive: true });
  const script = `build/hermes-${name}.js`;
  writeFileSync(script, compiled?.code ?? '');
  const hermes = join(dirname(resolve('hermes-engine-cli/package.json')), binaries ?? '', 'hermes');
  const printed = execFileSync(hermes, ['-w', '-O', script], { encoding: 'utf8', maxBuffer: 2 ** 28 });
  if (!/^[[{]/.test(printed)) throw new Error(`On Hermes: ${printed}`);
  return JSON.parse(printed) as Result;
}
