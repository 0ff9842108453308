import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { IconButton } from './IconButton';
import { Row } from './Stack';
import { Text } from './Text';
import { space } from './theme';

/** Past this text size, a large title of one word would break on a small phone. */
const LARGEST_TITLE_SCALE = 1.4;

interface ScreenHeaderProps {
  title: string;
  /** Without it the title is large, as on a tab. */
  onBack?: () => void;
  actions?: ReactNode;
}

export function ScreenHeader({ title, onBack, actions }: ScreenHeaderProps): ReactNode {
  return (
    <Row wrap gap="xs" style={onBack ? styles.bar : styles.large}>
      <Row gap="xxs" style={styles.title}>
        {onBack && <IconButton icon={ChevronLeft} label="Back" onPress={onBack} />}
        <Text
          variant={onBack ? 'heading' : 'display'}
          level={1}
          maxFontSizeMultiplier={onBack ? undefined : LARGEST_TITLE_SCALE}
        >
          {title}
        </Text>
      </Row>
      {actions ? (
        <Row wrap gap="xxs" style={styles.actions}>
          {actions}
        </Row>
      ) : null}
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { paddingStart: space.xxs, paddingEnd: space.lg, paddingVertical: space.sm },
  large: { paddingHorizontal: space.lg, paddingTop: space.xl, paddingBottom: space.sm },
  title: { flexGrow: 1, maxWidth: '100%' },
  actions: { marginStart: 'auto', maxWidth: '100%', justifyContent: 'flex-end' },
});
