import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Checkbox } from '@/components/Checkbox';
import { ChoiceList, type Choice } from '@/components/ChoiceList';
import { Labelled } from '@/components/Labelled';
import { Notice } from '@/components/Notice';
import { ShowMore } from '@/components/ShowMore';
import { Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import { newerOf, type Newer } from '@/features/domain/revisions';
import type { Board } from '@/features/domain/schema';
import type { Template } from '@/features/domain/template';
import { useWords } from '@/features/vocabulary/useWords';
import type { Words } from '@/features/vocabulary/words';
import { listOf } from '@/utils/text';

import { boardDifferences, lossesIn, templateDifferences } from './compareCopies';
import { differingCopies, type Copies, type ImportPlan, type Replacing } from './importPlan';

const SIDES: Choice<'device' | 'backup'>[] = [
  { value: 'device', label: "Keep this device's", testID: 'import-keep-device' },
  {
    value: 'backup',
    label: "Use the backup's",
    detail: "Replaces the copies here. This can't be undone.",
    testID: 'import-use-backup',
  },
];

const NEWER: Record<Newer, string> = {
  first: 'Newer here',
  second: 'Newer in the backup',
  bothChanged: 'Changed both here and in the backup',
  unknown: "Can't tell which came later",
};

type Difference = Copies<Board> | Copies<Template>;

function areBoards(copies: Difference): copies is Copies<Board> {
  return 'title' in copies.device;
}

function describe(copies: Difference, words: Words): { label: string; detail: string } {
  if (!areBoards(copies)) {
    const detail = templateDifferences(copies, words).join('\n');
    return { label: `${copies.device.name} (template)`, detail };
  }
  const losses = lossesIn([copies]);
  const lines = [
    NEWER[newerOf(copies.device, copies.backup)],
    ...boardDifferences(copies, words),
    ...(losses.length > 0 ? [`Using the backup's erases ${listOf(losses)}`] : []),
  ];
  return { label: copies.device.title, detail: lines.join('\n') };
}

interface DifferencesProps {
  plan: ImportPlan;
  replacing: Replacing;
  /** What the present choice would erase from the record. */
  losses: string[];
  onChange: (replacing: Replacing) => void;
}

/** Asks which copy stays where the device and the backup differ: for all, or one by one. */
export function Differences({ plan, replacing, losses, onChange }: DifferencesProps): ReactNode {
  const words = useWords();
  const differences: Difference[] = [...plan.boards.differing, ...plan.templates.differing];
  const [first, second] = differences;
  if (!first) return null;

  const side = replacing.size === 0 ? 'device' : 'backup';
  const mixed = replacing.size > 0 && replacing.size < differences.length;
  const choose = (backup: Difference['backup'], replace: boolean): void => {
    const others = [...replacing].filter((each) => each !== backup);
    onChange(new Set(replace ? [...others, backup] : others));
  };
  return (
    <>
      <Text variant="small" tone="muted" strong level={3}>
        Which copy should stay?
      </Text>
      {!second && (
        <Row>
          <Labelled {...describe(first, words)} />
        </Row>
      )}
      <ChoiceList
        label="Which copy should stay"
        options={SIDES}
        value={mixed ? undefined : side}
        onChange={(chosen) => onChange(chosen === 'backup' ? differingCopies(plan) : new Set())}
      />
      {losses.length > 0 && (
        <View role="alert">
          <Notice
            testID="import-erases"
            tone="warning"
            message={`This erases ${listOf(losses)} that the backup doesn't have.`}
          />
        </View>
      )}
      {second && (
        <ShowMore items={differences}>
          {(shown) => (
            <View>
              <Text variant="small" tone="muted" strong level={3}>
                Or tick those that the backup should replace
              </Text>
              {shown.map((copies) => (
                <Checkbox
                  key={copies.backup.id}
                  {...describe(copies, words)}
                  value={replacing.has(copies.backup)}
                  onChange={(replace) => choose(copies.backup, replace)}
                />
              ))}
            </View>
          )}
        </ShowMore>
      )}
    </>
  );
}
