import type { ReactNode } from 'react';

import { Section } from '@/components/Section';
import { Toggle } from '@/components/Toggle';
import { updateSettings, useSetting } from '@/features/store/settings';
import { useWords } from '@/features/vocabulary/useWords';

const NO_AI = "Needs a device that can run the on-device AI, and this one can't.";

export function Preferences(): ReactNode {
  const words = useWords();
  const plainEnglish = useSetting('plainEnglish');
  const strictBayes = useSetting('strictBayes');
  const aiAvailable = useSetting('aiAvailable');
  return (
    <Section title="Preferences">
      <Toggle
        testID="plain-english"
        label="Plain English"
        detail="Say Hypotheses, Evidence and Matrix. Only the labels change."
        value={plainEnglish}
        onChange={(on) => updateSettings({ plainEnglish: on })}
      />
      <Toggle
        testID="strict-bayes"
        label="Strict Bayes"
        detail={`Give each ${words.hypothesis} a prior and see its probability move. The rank stays the same.`}
        disabledReason={aiAvailable ? undefined : NO_AI}
        value={strictBayes && aiAvailable}
        onChange={(on) => updateSettings({ strictBayes: on })}
      />
    </Section>
  );
}
