import { TurboModuleRegistry, type TurboModule } from 'react-native';

import { appleEngine, type AppleModel } from './apple';
import type { Engine } from './engine';

export function builtInEngine(): Engine | undefined {
  // Importing the package would throw wherever its native side is missing.
  const model = TurboModuleRegistry.get<AppleModel & TurboModule>('NativeAppleLLM');
  return model?.isAvailable() ? appleEngine(model) : undefined;
}
