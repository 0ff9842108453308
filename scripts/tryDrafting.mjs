import { existsSync } from 'node:fs';
import { resolve } from 'node:path';
import { parseArgs } from 'node:util';

import { ensureBrowser } from './lib/browser.mjs';
import { ensureInstalled } from './lib/install.mjs';
import { fail, run } from './lib/shell.mjs';

const { values } = parseArgs({ options: { model: { type: 'string' } }, strict: false });
if (typeof values.model !== 'string') fail('Usage: npm run try:drafting -- --model FILE.gguf');
const model = resolve(process.env.INIT_CWD ?? '.', values.model);
if (!existsSync(model)) fail(`There is no file at ${model}.`);

ensureInstalled();
ensureBrowser();
run(['playwright', 'test', '--config', 'eval/browser/playwright.config.mjs'], { MODEL: model });
