import { existsSync } from 'node:fs';

import { ensureBuilt } from './lib/build.mjs';
import { ensureInstalled } from './lib/install.mjs';

if (!existsSync('node_modules')) ensureInstalled();
ensureBuilt();
console.log('The web app is in dist/.');
