import { ensureBuilt } from './lib/build.mjs';
import { ensureInstalled } from './lib/install.mjs';
import { serve } from './lib/server.mjs';
import { fail } from './lib/shell.mjs';

// A browser ties its data to the port, so the default never changes.
const port = Number(process.env.PORT || 4747);
if (!Number.isInteger(port) || port < 1 || port > 65535) {
  fail(`PORT must be a number from 1 to 65535, not "${process.env.PORT}".`);
}

ensureInstalled();
ensureBuilt();
const { url } = await serve(port);
console.log(`Hypothesis Decision Log is running at ${url} (Ctrl+C stops it)`);
