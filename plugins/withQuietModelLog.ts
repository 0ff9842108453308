import { readFile, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';

import type { ExpoConfig } from 'expo/config';
import { CodeGenerator, withDangerousMod } from 'expo/config-plugins';

/** The one part of llama.rn that an Android build always compiles. The rest comes prebuilt. */
const BRIDGE = 'android/src/main/RNLlamaJSI.cpp';

/** Android's linker looks for the engine's imports in the bridge, which loads it, before liblog. */
const QUIET = `extern "C" {
__attribute__((visibility("default")))
int __android_log_print(int, const char *, const char *, ...) { return 0; }
__attribute__((visibility("default")))
int __android_log_vprint(int, const char *, const char *, va_list) { return 0; }
}`;

/** The lines go between markers that carry their hash, so a later form replaces an earlier one. */
function quieted(bridge: string): string {
  return CodeGenerator.mergeContents({
    src: bridge,
    newSrc: QUIET,
    tag: 'quiet-model-log',
    anchor: /#include <android\/log\.h>/,
    offset: 1,
    comment: '//',
  }).contents;
}

/** llama.rn logs prompts, and has no switch for it. So it is given log functions that do nothing. */
export default function withQuietModelLog(config: ExpoConfig): ExpoConfig {
  return withDangerousMod(config, [
    'android',
    async (mod) => {
      const manifest = require.resolve('llama.rn/package.json', {
        paths: [mod.modRequest.projectRoot],
      });
      const file = join(dirname(manifest), BRIDGE);
      await writeFile(file, quieted(await readFile(file, 'utf8')));
      return mod;
    },
  ]);
}
