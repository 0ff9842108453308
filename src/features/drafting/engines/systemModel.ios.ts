import { TurboModuleRegistry, type TurboModule } from 'react-native';

import { appleModel, type AppleModule } from './appleModel';
import type { LanguageModel } from './model';

export function systemModel(): LanguageModel | undefined {
  // Importing the package would throw wherever its native side is missing.
  const apple = TurboModuleRegistry.get<AppleModule & TurboModule>('NativeAppleLLM');
  return apple?.isAvailable() ? appleModel(apple) : undefined;
}
