import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { Row } from '@/components/Stack';
import { space } from '@/components/theme';
import type { ExportRecord } from '@/features/store/repository/settingsSchema';
import { updateSettings } from '@/features/store/settings';

/** Asks once about each export: a refused download looks to the app just like a saved one. */
export function ExportKept({ record }: { record: ExportRecord }): ReactNode {
  return (
    <Notice
      testID="export-kept"
      title="Did you keep the exported file?"
      message="The app can't see whether it was saved, so it counts as a backup only if you say so."
    >
      <Row wrap style={styles.answers}>
        <Button
          compact
          label="Yes, I have it"
          onPress={() => updateSettings({ unconfirmedExport: undefined, keptExport: record })}
        />
        <Button
          compact
          label="No"
          onPress={() => updateSettings({ unconfirmedExport: undefined })}
        />
      </Row>
    </Notice>
  );
}

const styles = StyleSheet.create({ answers: { marginTop: space.sm } });
