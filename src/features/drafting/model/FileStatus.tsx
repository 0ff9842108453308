import type { ReactNode } from 'react';

import { Problem } from '../Problem';
import { Progress } from '../Progress';
import type { ModelFileControl } from './useModelFile';

/** How taking in a file is going, or why it failed. */
export function FileStatus({ model }: { model: ModelFileControl }): ReactNode {
  if (model.copied !== undefined) {
    return <Progress label="Copying the model" fraction={model.copied} onCancel={model.cancel} />;
  }
  return model.problem && <Problem message={model.problem} testID="model-problem" />;
}
