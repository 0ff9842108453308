import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { shieldLastTap } from '@/components/platform/lastTap';
import { Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import { space } from '@/components/theme';

import type { Form } from './useForm';

/** Says that a form opened with unsaved text, or that its text can't be kept. */
export function FormNotice<Values>({ form }: { form: Form<Values> }): ReactNode {
  const [discarded, setDiscarded] = useState<Values>();
  if (discarded && form.dirty) setDiscarded(undefined);

  if (form.atRisk) {
    return (
      <Notice
        tone="warning"
        testID="text-not-kept"
        message="This text is not being kept, and will be lost if the app closes."
      />
    );
  }
  if (!form.restored && !discarded) return null;

  const discard = (): void => {
    // Undo takes this button's place.
    shieldLastTap();
    form.discard();
    setDiscarded(form.values);
  };
  return (
    <Row wrap testID="unsaved-text" style={styles.row}>
      <Text variant="small" tone="muted">
        {discarded ? 'Unsaved changes discarded.' : 'Your unsaved changes are back.'}
      </Text>
      <Button
        variant="quiet"
        compact
        style={styles.action}
        label={discarded ? 'Undo' : 'Discard'}
        onPress={discarded ? () => form.change(discarded) : discard}
      />
    </Row>
  );
}

// The button's touch area overhangs, so that its word lines up with the fields' edge.
const styles = StyleSheet.create({
  row: { justifyContent: 'space-between', rowGap: 0, marginVertical: -space.sm },
  action: { marginHorizontal: -9 },
});
