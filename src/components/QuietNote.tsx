import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, type Action } from './Button';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { space } from './theme';
import type { PressHandler } from './useSinglePress';

interface QuietNoteProps {
  message: string;
  action?: Action;
  onDismiss: PressHandler;
  testID?: string;
}

/** Small print that can wait. What needs attention now is a `Notice`. */
export function QuietNote({ message, action, onDismiss, testID }: QuietNoteProps): ReactNode {
  return (
    <View testID={testID} style={styles.note}>
      <View style={styles.words}>
        <Text variant="caption" tone="muted" style={styles.message}>
          {message}
        </Text>
        {action && <Button variant="quiet" compact style={styles.action} {...action} />}
      </View>
      <IconButton icon={X} tone="muted" label="Dismiss" onPress={onDismiss} />
    </View>
  );
}

// The buttons' touch areas overhang, so that they line up with what is around them.
const styles = StyleSheet.create({
  note: { flexDirection: 'row', alignItems: 'center', marginVertical: -6, marginEnd: -10 },
  words: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.md,
  },
  message: { flexGrow: 1, flexBasis: 132 },
  action: { marginHorizontal: -9 },
});
