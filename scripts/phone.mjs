import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { ensureInstalled } from './lib/install.mjs';
import { root, run } from './lib/shell.mjs';

const RELEASE_FLAGS = { ios: ['--configuration', 'Release'], android: ['--variant', 'release'] };

const [platform, ...options] = process.argv.slice(2);
const release = options.includes('--release');
const env = { APP_VARIANT: release ? 'release' : 'development' };

ensureInstalled();
run(['node', 'node_modules/llama.rn/install/download-native-artifacts.js'], {
  RNLLAMA_SKIP_POSTINSTALL: '0',
});

// A project generated for development keeps its network permission, so a release never reuses it.
const stamp = join(root, platform, '.variant');
const sameVariant = existsSync(stamp) && readFileSync(stamp, 'utf8') === env.APP_VARIANT;
run(['expo', 'prebuild', '--platform', platform, ...(sameVariant ? ['--no-clean'] : [])], env);
writeFileSync(stamp, env.APP_VARIANT);

const flags = options.flatMap((option) =>
  option === '--release' ? RELEASE_FLAGS[platform] : option,
);
run(['expo', `run:${platform}`, ...flags], env);
