import type { ReactNode } from 'react';

import { Notice } from '@/components/Notice';
import type { PressHandler } from '@/components/useSinglePress';
import { updateSettings, useSetting } from '@/features/store/settings';
import { formatDayOf } from '@/utils/days';
import { listOf } from '@/utils/text';

/** Says that an import was cut short, until its file has been imported whole. */
export function UnfinishedImport({ onImport }: { onImport: PressHandler }): ReactNode {
  const files = useSetting('unfinishedImports');
  if (!files?.length) return null;
  const days = listOf(files.map((exportedAt) => formatDayOf(exportedAt)));
  return (
    <Notice
      testID="import-unfinished"
      tone="warning"
      title="An import has not finished"
      message={`Boards may be missing, and Calibration may be wrong without them. To finish, import the backup of ${days} again.`}
      action={{ label: 'Import again', onPress: onImport }}
      onDismiss={() => updateSettings({ unfinishedImports: [] })}
    />
  );
}
