import { ensureBrowser } from './lib/browser.mjs';
import { ensureBuilt } from './lib/build.mjs';
import { ensureInstalled } from './lib/install.mjs';
import { run } from './lib/shell.mjs';

ensureInstalled();
ensureBrowser();
ensureBuilt();
run(['tsx', 'scripts/lib/photograph.ts']);
