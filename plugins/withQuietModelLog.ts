import { readFile, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';

import type { ExpoConfig } from 'expo/config';
import { withDangerousMod } from 'expo/config-plugins';

/** The one part of llama.rn that an Android build always compiles. The rest comes prebuilt. */
const BRIDGE = 'android/src/main/RNLlamaJSI.cpp';

/** Android's linker looks for the engine's imports in the bridge, which loads it, before liblog. */
const QUIET = `
extern "C" {
__attribute__((visibility("default")))
int __android_log_print(int, const char *, const char *, ...) { return 0; }
__attribute__((visibility("default")))
int __android_log_vprint(int, const char *, const char *, va_list) { return 0; }
}
`;

/** llama.rn logs prompts, and has no switch for it. So it is given log functions that do nothing. */
export default function withQuietModelLog(config: ExpoConfig): ExpoConfig {
  return withDangerousMod(config, [
    'android',
    async (mod) => {
      const manifest = require.resolve('llama.rn/package.json', {
        paths: [mod.modRequest.projectRoot],
      });
      const file = join(dirname(manifest), BRIDGE);
      const source = await readFile(file, 'utf8');
      if (!source.includes(QUIET)) await writeFile(file, source + QUIET);
      return mod;
    },
  ]);
}
