import { readFile, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';

import type { ExpoConfig } from 'expo/config';
import { withDangerousMod } from 'expo/config-plugins';

/** The one part of llama.rn that an Android build always compiles. The rest comes prebuilt. */
const BRIDGE = 'android/src/main/RNLlamaJSI.cpp';

// The function is looked up by name, because it exists only from Android 11.
const QUIET = `
#include <dlfcn.h>
__attribute__((constructor)) static void logOnlyCrashes() {
    void *setMinimum = dlsym(RTLD_DEFAULT, "__android_log_set_minimum_priority");
    if (setMinimum) reinterpret_cast<int32_t (*)(int32_t)>(setMinimum)(ANDROID_LOG_FATAL);
}
`;

/** llama.rn logs prompts, and has no switch for it. So loading it raises the process's log level. */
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
