import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { root, run } from './shell.mjs';

function readJson(...path) {
  const file = join(root, ...path);
  return existsSync(file) ? JSON.parse(readFileSync(file, 'utf8')) : undefined;
}

function matchesLock() {
  // npm writes this file last, so an interrupted install lacks it.
  if (!existsSync(join(root, 'node_modules', '.package-lock.json'))) return false;
  return Object.entries(readJson('package-lock.json').packages).every(
    ([folder, { version, optional }]) =>
      !folder || optional || readJson(folder, 'package.json')?.version === version,
  );
}

/** Installs the locked dependencies, unless they are already there. */
export function ensureInstalled() {
  if (matchesLock()) return;
  console.log('Installing dependencies…');
  run(['npm', 'ci', '--include=dev', '--no-audit', '--no-fund'], { RNLLAMA_SKIP_POSTINSTALL: '1' });
}
