import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Checkbox } from '@/components/Checkbox';
import { ChoiceList, type Choice } from '@/components/ChoiceList';
import { Labelled } from '@/components/Labelled';
import { ShowMore } from '@/components/ShowMore';
import { Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import type { Board } from '@/features/domain/schema';
import type { Template } from '@/features/domain/template';
import { formatDayOf } from '@/utils/days';

import { differingCopies, type ImportPlan, type Replacing } from './importPlan';

const SIDES: Choice<'device' | 'backup'>[] = [
  { value: 'device', label: "Keep this device's", testID: 'import-keep-device' },
  {
    value: 'backup',
    label: "Use the backup's",
    detail: "Replaces the copies here. This can't be undone.",
    testID: 'import-use-backup',
  },
];

interface Difference {
  backup: Board | Template;
  label: string;
  detail: string;
}

function latestChange({ updatedAt: here }: Board, { updatedAt: there }: Board): string {
  if (here === there) return `Both updated ${formatDayOf(here)}`;
  return here > there
    ? `Newer here: ${formatDayOf(here)}`
    : `Newer in the backup: ${formatDayOf(there)}`;
}

function differencesIn({ boards, templates }: ImportPlan): Difference[] {
  return [
    ...boards.differing.map(({ device, backup }) => ({
      backup,
      label: device.title,
      detail: latestChange(device, backup),
    })),
    ...templates.differing.map(({ device, backup }) => ({
      backup,
      label: device.name,
      detail: 'Template',
    })),
  ];
}

interface DifferencesProps {
  plan: ImportPlan;
  replacing: Replacing;
  onChange: (replacing: Replacing) => void;
}

/** Asks which copy stays where the device and the backup differ: for all, or one by one. */
export function Differences({ plan, replacing, onChange }: DifferencesProps): ReactNode {
  const differences = differencesIn(plan);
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
          <Labelled label={first.label} detail={first.detail} />
        </Row>
      )}
      <ChoiceList
        label="Which copy should stay"
        options={SIDES}
        value={mixed ? undefined : side}
        onChange={(chosen) => onChange(chosen === 'backup' ? differingCopies(plan) : new Set())}
      />
      {second && (
        <ShowMore items={differences}>
          {(shown) => (
            <View>
              <Text variant="small" tone="muted" strong level={3}>
                Or tick those that the backup should replace
              </Text>
              {shown.map(({ backup, ...words }) => (
                <Checkbox
                  key={backup.id}
                  {...words}
                  value={replacing.has(backup)}
                  onChange={(replace) => choose(backup, replace)}
                />
              ))}
            </View>
          )}
        </ShowMore>
      )}
    </>
  );
}
