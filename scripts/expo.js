// Runs the Expo command line in mobile/ without letting it call out.
import { spawnSync } from 'node:child_process';
import { createRequire } from 'node:module';

const { status } = spawnSync(
  process.execPath,
  [createRequire(import.meta.url).resolve('expo/bin/cli'), ...process.argv.slice(2)],
  {
    cwd: new URL('../mobile', import.meta.url),
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    stdio: 'inherit',
  },
);
process.exit(status ?? 1);
