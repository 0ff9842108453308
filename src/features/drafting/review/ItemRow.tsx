import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash-2';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { IconButton } from '@/components/IconButton';
import { Column, Row } from '@/components/Stack';
import { space } from '@/components/theme';

interface ItemRowProps {
  /** Spoken after "Edit" and "Delete". */
  name: string;
  onEdit: () => void;
  onDelete: () => void;
  children: ReactNode;
}

export function ItemRow({ name, onEdit, onDelete, children }: ItemRowProps): ReactNode {
  return (
    <Row gap="xxs" style={styles.row}>
      <Column gap="xs" fill style={styles.text}>
        {children}
      </Column>
      <IconButton icon={Pencil} tone="muted" label={`Edit ${name}`} onPress={onEdit} />
      <IconButton icon={Trash} tone="muted" label={`Delete ${name}`} onPress={onDelete} />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { marginEnd: -space.md },
  text: { paddingVertical: space.sm, alignItems: 'flex-start' },
});
