import { existsSync } from 'node:fs';
import { join } from 'node:path';

import { ensureInstalled } from './lib/install.mjs';
import { root, run } from './lib/shell.mjs';

const RUNTIME = join('eval', 'runtime');
const VERSION = '3.21.1';
const PLATFORM = { darwin: 'mac', win32: 'win' }[process.platform] ?? process.platform;
const BUILD = `${PLATFORM}-${process.arch}`.replace('mac-arm64', 'mac-arm64-metal');

ensureInstalled();
if (!existsSync(join(root, RUNTIME, 'node_modules', '.package-lock.json'))) {
  console.error('Installing llama.cpp for the evaluation…');
  // Naming this machine's build leaves out the GPU ones, which are many times its size.
  const packages = [`node-llama-cpp@${VERSION}`, `@node-llama-cpp/${BUILD}@${VERSION}`];
  const flags = [
    '--omit=optional',
    '--ignore-scripts',
    '--no-save',
    '--no-package-lock',
    '--silent',
  ];
  run(['npm', 'install', '--prefix', RUNTIME, ...flags, ...packages]);
}
run(['tsx', 'eval/main.ts', ...process.argv.slice(2)]);
