import { spawnSync } from 'node:child_process';
import { delimiter, join } from 'node:path';
import { fileURLToPath } from 'node:url';

export const root = fileURLToPath(new URL('../..', import.meta.url));

/** Runs the project's own tools, and keeps Expo from calling its servers. */
export function spawnOptions(env = {}) {
  return {
    cwd: root,
    // On Windows the tools are .cmd files, which only a shell starts.
    shell: process.platform === 'win32',
    env: {
      ...process.env,
      PATH: join(root, 'node_modules', '.bin') + delimiter + process.env.PATH,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      ...env,
    },
  };
}

export function fail(message) {
  console.error(message);
  process.exit(1);
}

/** Runs a command in view, and ends the script if it fails. */
export function run([command, ...args], env) {
  const { status, error } = spawnSync(command, args, { ...spawnOptions(env), stdio: 'inherit' });
  if (status !== 0)
    fail(`Failed: ${command} ${args.join(' ')}${error ? `\n${error.message}` : ''}`);
}
