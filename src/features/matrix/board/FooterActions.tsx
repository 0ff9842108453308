import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';

import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import { MenuSheet } from '@/components/MenuSheet';
import { useTextScale } from '@/components/platform/textSize';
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
  const words = useWords();
  const largeText = useTextScale() > LARGE_TEXT;
  const emphasised = waiting === 0 ? nextStep : undefined;
  const add = { label: 'Add', icon: Plus, onPress: () => open({ on: 'board', kind: 'add' }) };
  return (
    <>
      {largeText ? (
        waiting > 0 ? (
          <IconButton {...add} />
        ) : (
          <Button {...add} />
        )
      ) : (
        <>
          <Button
            label={words.Hypothesis}
            accessibilityLabel={`Add ${words.hypothesis}`}
            icon={Plus}
            variant={emphasised === 'addHypotheses' ? 'primary' : 'secondary'}
            onPress={() => open({ on: 'board', kind: 'addHypotheses' })}
          />
          <Button
            label={words.Evidence}
            accessibilityLabel={`Add ${words.evidence}`}
            icon={Plus}
            variant={emphasised === 'addEvidence' ? 'primary' : 'secondary'}
            onPress={() => open({ on: 'board', kind: 'addEvidence' })}
          />
        </>
      )}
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
