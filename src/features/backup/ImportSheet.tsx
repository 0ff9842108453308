import { useState, type ReactNode } from 'react';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Notice } from '@/components/Notice';
import { ProgressBar } from '@/components/ProgressBar';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { formatDayOf } from '@/utils/days';

import { Additions } from './Additions';
import { lossesIn } from './compareCopies';
import { Differences } from './Differences';
import { replacements, type ImportPlan, type Replacing } from './importPlan';
import { ignoredMessage, previewLines } from './importWords';
import type { ImportUnderWay } from './useImport';

const WORK = { checking: 'Checking the file…', writing: 'Importing…' };

interface ImportSheetProps {
  state: ImportUnderWay;
  onConfirm: (plan: ImportPlan, replacing: Replacing) => Promise<void>;
  onClose: () => void;
}

export function ImportSheet({ state, onConfirm, onClose }: ImportSheetProps): ReactNode {
  const [replacing, setReplacing] = useState<Replacing>(new Set());
  if (state.stage !== 'preview') {
    return (
      <Sheet title="Import a backup" onClose={onClose}>
        <Text tone="muted">{WORK[state.stage]}</Text>
        <ProgressBar value={state.progress} label={WORK[state.stage]} testID="import-progress" />
      </Sheet>
    );
  }
  const { plan } = state;
  const losses = lossesIn(replacements(plan.boards, replacing));
  return (
    <Sheet
      title="Import a backup"
      onClose={onClose}
      footer={
        <>
          <Button label="Cancel" onPress={onClose} />
          <Button
            label={losses.length > 0 ? 'Erase and import' : 'Import'}
            variant={losses.length > 0 ? 'danger' : 'primary'}
            testID="import-confirm"
            onPress={() => onConfirm(plan, replacing)}
          />
        </>
      }
    >
      <Text tone="muted">Exported {formatDayOf(plan.exportedAt)}. Nothing is imported yet.</Text>
      <Card>
        {previewLines(plan).map((line, index) => (
          <Text key={line} strong={index === 0}>
            {line}
          </Text>
        ))}
      </Card>
      {plan.ignored.length > 0 && (
        <Notice testID="import-ignored" tone="warning" message={ignoredMessage(plan)} />
      )}
      <Differences plan={plan} replacing={replacing} losses={losses} onChange={setReplacing} />
      <Additions plan={plan} />
    </Sheet>
  );
}
