import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import { MenuSheet } from '@/components/MenuSheet';
import { useTextScale } from '@/components/platform/textSize';
import { useCramped } from '@/components/useCramped';
import { useWords } from '@/features/vocabulary/useWords';
import { formatCount } from '@/utils/text';

import type { Matrix } from '../matrixStore';
import { countWaiting, startPass } from '../rating/pass';
import type { BoardSheetProps, OpenSheet } from '../sheets';
import type { NextStep } from './Guidance';

/** Past this text size three buttons would stack up and crowd out the grid. */
const LARGE_TEXT = 1.3;

interface FooterActionsProps {
  matrix: Matrix;
  nextStep: NextStep | undefined;
}

export function FooterActions({ matrix, nextStep }: FooterActionsProps): ReactNode {
  const { open } = matrix.sheets;
  // The pass covers the footer, and has a count of its own.
  const waiting = useStore(matrix, ({ board, sheet }) =>
    sheet?.on === 'pass' ? 'in pass' : countWaiting(board),
  );
  return (
    <>
      <AddButtons nextStep={nextStep} crowded={waiting !== 0} open={open} />
      {waiting !== 0 && (
        <Button
          testID="rate-remaining"
          label={waiting === 'in pass' ? 'Rating…' : `Rate ${formatCount(waiting)} left`}
          variant="primary"
          onPress={() => open({ on: 'pass', pass: startPass(matrix.getState().board) })}
        />
      )}
    </>
  );
}

interface AddButtonsProps extends Pick<FooterActionsProps, 'nextStep'> {
  open: OpenSheet;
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
    { kind: 'addHypotheses', label: words.Hypothesis, testID: 'add-hypothesis' },
    { kind: 'addEvidence', label: words.Evidence, testID: 'add-evidence' },
  ] as const;
  return nouns.map(({ kind, label, testID }) => (
    <Button
      key={kind}
      testID={testID}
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
      testID: 'add-hypothesis',
      onPress: () => open({ on: 'board', kind: 'addHypotheses' }),
    },
    {
      label: `Add ${words.evidence}`,
      testID: 'add-evidence',
      onPress: () => open({ on: 'board', kind: 'addEvidence' }),
    },
  ];
  return <MenuSheet title="Add" actions={actions} onClose={onClose} />;
}
