import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync, mkdirSync, readFileSync, rmSync } from 'node:fs';

import { ensureBrowser } from './lib/browser.mjs';
import { lanes } from './lib/checks.mjs';
import { ensureInstalled } from './lib/install.mjs';
import { spawnOptions } from './lib/shell.mjs';

const total = { passed: 0, failed: 0 };

async function capture([command, ...args], env) {
  const child = spawn(command, args, { ...spawnOptions(env), stdio: ['ignore', 'pipe', 'pipe'] });
  let output = '';
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (text) => (output += text));
  const [status] = await once(child, 'close');
  return { ok: status === 0, output };
}

async function runCheck({ name, command, env, report, count }) {
  const started = Date.now();
  if (report) rmSync(report, { force: true });
  const { ok, output } = await capture(command, env);
  const counted =
    report && existsSync(report)
      ? count(JSON.parse(readFileSync(report, 'utf8')))
      : { passed: Number(ok), failed: 0 };
  // A skipped test counts as failed, and so does a runner that fails outside any test.
  const failed = Math.max(counted.failed, Number(!ok));
  total.passed += counted.passed;
  total.failed += failed;

  if (failed) console.log(output);
  const seconds = Math.round((Date.now() - started) / 1000);
  const tests = report ? `${counted.passed + failed} tests, ` : '';
  console.log(`${failed ? 'FAIL' : 'ok  '} ${name} (${tests}${seconds} s)`);
}

ensureInstalled();
ensureBrowser();
mkdirSync('.cache', { recursive: true });
console.log('Running the checks. Each prints a line when it ends.');
await Promise.all(
  lanes.map(async (lane) => {
    for (const check of lane) await runCheck(check);
  }),
);
console.log(`${total.passed} passed, ${total.failed} failed`);
process.exitCode = total.failed ? 1 : 0;
