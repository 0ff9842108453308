import { useState, type ReactNode } from 'react';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { ChoiceList, type Choice } from '@/components/ChoiceList';
import { Labelled } from '@/components/Labelled';
import { ProgressBar } from '@/components/ProgressBar';
import { Sheet } from '@/components/Sheet';
import { Column, Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import type { Board } from '@/features/journal/schema';
import { dayOf, formatDay } from '@/utils/days';
import { formatCount } from '@/utils/text';

import type { ImportPlan, Preference } from './importPlan';
import { previewLines } from './importWords';
import type { ImportUnderWay } from './useImport';

const DIFFERENCES_SHOWN = 5;

const PREFERENCES: Choice<Preference>[] = [
  { value: 'device', label: "Keep this device's", testID: 'import-keep-device' },
  {
    value: 'backup',
    label: "Use the backup's",
    detail: "Replaces the copies here. This can't be undone.",
    testID: 'import-use-backup',
  },
];

const WORK = { checking: 'Checking the file…', writing: 'Importing…' };

function dayText(instant: string): string {
  return formatDay(dayOf(new Date(instant)));
}

function latestChange({ updatedAt: here }: Board, { updatedAt: there }: Board): string {
  if (here === there) return `Both updated ${dayText(here)}`;
  return here > there ? `Newer here: ${dayText(here)}` : `Newer in the backup: ${dayText(there)}`;
}

function Differences({ plan: { boards, templates } }: { plan: ImportPlan }): ReactNode {
  const shown = [
    ...boards.differing.slice(0, DIFFERENCES_SHOWN).map(({ device, backup }) => ({
      id: device.id,
      label: device.title,
      detail: latestChange(device, backup),
    })),
    ...templates.differing.map(({ device }) => ({
      id: device.id,
      label: device.name,
      detail: 'Template',
    })),
  ].slice(0, DIFFERENCES_SHOWN);
  const more = boards.differing.length + templates.differing.length - shown.length;
  return (
    <Column gap="sm">
      {shown.map(({ id, ...words }) => (
        <Row key={id}>
          <Labelled {...words} />
        </Row>
      ))}
      {more > 0 && <Text tone="muted">and {formatCount(more)} more</Text>}
    </Column>
  );
}

interface ImportSheetProps {
  state: ImportUnderWay;
  onConfirm: (plan: ImportPlan, prefer: Preference) => Promise<void>;
  onClose: () => void;
}

export function ImportSheet({ state, onConfirm, onClose }: ImportSheetProps): ReactNode {
  const [prefer, setPrefer] = useState<Preference>('device');
  if (state.stage !== 'preview') {
    return (
      <Sheet title="Import a backup" onClose={onClose}>
        <Text tone="muted">{WORK[state.stage]}</Text>
        <ProgressBar value={state.progress} label={WORK[state.stage]} testID="import-progress" />
      </Sheet>
    );
  }
  const { plan } = state;
  return (
    <Sheet
      title="Import a backup"
      onClose={onClose}
      footer={
        <>
          <Button label="Cancel" onPress={onClose} />
          <Button
            label="Import"
            variant="primary"
            testID="import-confirm"
            onPress={() => onConfirm(plan, prefer)}
          />
        </>
      }
    >
      <Text tone="muted">Exported {dayText(plan.exportedAt)}. Nothing has changed yet.</Text>
      <Card>
        {previewLines(plan).map((line, index) => (
          <Text key={line} strong={index === 0}>
            {line}
          </Text>
        ))}
      </Card>
      {plan.boards.differing.length + plan.templates.differing.length > 0 && (
        <>
          <Text variant="small" tone="muted" strong level={3}>
            Which copy should stay?
          </Text>
          <Differences plan={plan} />
          <ChoiceList
            label="Which copy should stay"
            options={PREFERENCES}
            value={prefer}
            onChange={setPrefer}
          />
        </>
      )}
    </Sheet>
  );
}
