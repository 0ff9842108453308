import type { ReactNode } from 'react';

import { Problem } from '../Problem';
import { Progress } from '../Progress';
import { cancelIntake, dismissProblem, useModelFile } from './modelFile';
import type { IntakeStep } from './takeIn';

const STEPS: Record<IntakeStep, string> = {
  checking: 'Checking the file',
  copying: 'Copying the model',
  testing: 'Testing the model',
};

/** How taking in a file is going, or why it was refused. */
export function FileStatus(): ReactNode {
  const { intake, problem } = useModelFile();
  if (intake) {
    return (
      <Progress label={STEPS[intake.step]} fraction={intake.fraction} onCancel={cancelIntake} />
    );
  }
  return problem && <Problem message={problem} onDismiss={dismissProblem} testID="model-problem" />;
}
