import { useEffect, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { announceOnPhone } from './platform/announce';
import { Column, Row } from './Stack';
import { Text } from './Text';

export interface FieldProps {
  label: string;
  /** Leaves the label to screen readers, where a heading or placeholder already says it. */
  labelHidden?: boolean;
  hint?: string;
  error?: string;
}

interface FrameProps extends FieldProps {
  /** Lets the control name its hint or error as its description. */
  noteId?: string;
  counter?: ReactNode;
  children: ReactNode;
}

/** A label above a control, and its hint or error beneath. */
export function Field({
  label,
  labelHidden,
  hint,
  error,
  noteId,
  counter,
  children,
}: FrameProps): ReactNode {
  useEffect(() => {
    if (error) announceOnPhone(error);
  }, [error]);

  return (
    <Column gap="xs">
      {!labelHidden && (
        <Text variant="small" strong aria-hidden>
          {label}
        </Text>
      )}
      {children}
      {error || hint || counter ? (
        <Row id={noteId} wrap gap="xs" style={styles.notes}>
          {error ? (
            <Text key="error" role="alert" variant="small" tone="danger">
              {error}
            </Text>
          ) : hint ? (
            <Text variant="small" tone="muted">
              {hint}
            </Text>
          ) : null}
          {counter}
        </Row>
      ) : null}
    </Column>
  );
}

const styles = StyleSheet.create({ notes: { justifyContent: 'space-between' } });
