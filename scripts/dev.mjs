import { ensureInstalled } from './lib/install.mjs';
import { run } from './lib/shell.mjs';

ensureInstalled();
run(['expo', 'start', '--web', ...process.argv.slice(2)], { APP_VARIANT: 'development' });
