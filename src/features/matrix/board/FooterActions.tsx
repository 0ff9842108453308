import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';

import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import { MenuSheet } from '@/components/MenuSheet';
import { useTextScale } from '@/components/platform/textSize';
import { useCramped } from '@/components/useCramped';
import { useWords } from '@/features/vocabulary/useWords';
import { formatCount } from '@/utils/text';

import type { BoardSheetProps, OpenSheet } from '../sheets';
import type { NextStep } from './Guidance';

/** Past this text size three buttons would stack up and crowd out the grid. */
const LARGE_TEXT = 1.3;

interface FooterActionsProps {
  nextStep: NextStep | undefined;
  waiting: number;
  onRateWaiting: () => void;
  open: OpenSheet;
}

export function FooterActions({
  nextStep,
  waiting,
  onRateWaiting,
  open,
}: FooterActionsProps): ReactNode {
  return (
    <>
      <AddButtons nextStep={nextStep} crowded={waiting > 0} open={open} />
      {waiting > 0 && (
        <Button
          testID="rate-remaining"
          label={`Rate ${formatCount(waiting)} left`}
          variant="primary"
          onPress={onRateWaiting}
        />
      )}
    </>
  );
}

interface AddButtonsProps extends Pick<FooterActionsProps, 'nextStep' | 'open'> {
  /** The footer's main button is beside them. */
  crowded: boolean;
}

function AddButtons({ nextStep, crowded, open }: AddButtonsProps): ReactNode {
  const words = useWords();
  const cramped = useCramped();
  const large = useTextScale() > LARGE_TEXT;
  if (large || (cramped && crowded)) {
    const add = { label: 'Add', icon: Plus, onPress: () => open({ on: 'board', kind: 'add' }) };
    return crowded && large ? <IconButton {...add} /> : <Button {...add} />;
  }
  const nouns = [
    { kind: 'addHypotheses', label: words.Hypothesis },
    { kind: 'addEvidence', label: words.Evidence },
  ] as const;
  return nouns.map(({ kind, label }) => (
    <Button
      key={kind}
      label={label}
      accessibilityLabel={`Add ${label.toLowerCase()}`}
      icon={Plus}
      variant={kind === nextStep && !crowded ? 'primary' : 'secondary'}
      onPress={() => open({ on: 'board', kind })}
    />
  ));
}

export function AddMenu({ open, onClose }: BoardSheetProps): ReactNode {
  const words = useWords();
  const actions = [
    {
      label: `Add ${words.hypothesis}`,
      onPress: () => open({ on: 'board', kind: 'addHypotheses' }),
    },
    { label: `Add ${words.evidence}`, onPress: () => open({ on: 'board', kind: 'addEvidence' }) },
  ];
  return <MenuSheet title="Add" actions={actions} onClose={onClose} />;
}
