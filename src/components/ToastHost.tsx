import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';

import { Icon } from './Icon';
import { Row } from './Stack';
import { Text } from './Text';
import { makeStyles, radius, size, space } from './theme';

const config: ToastConfig = {
  success: (toast) => <ToastCard {...toast} />,
  error: (toast) => <ToastCard {...toast} />,
};

export function ToastHost(): ReactNode {
  const insets = useSafeAreaInsets();
  const duration = useReducedMotion() ? 0 : 160;
  return (
    <Toast
      config={config}
      topOffset={insets.top + space.sm}
      swipeable={false}
      animationConfig={{ type: 'timing', duration }}
    />
  );
}

function ToastCard({ type, text1, isVisible }: ToastConfigParams<unknown>): ReactNode {
  const styles = useStyles();
  if (!isVisible) return null;
  const failed = type === 'error';
  return (
    <Row testID="toast" style={styles.card}>
      <Icon icon={failed ? CircleAlert : CircleCheck} tone={failed ? 'danger' : 'accent'} />
      <Text>{text1}</Text>
    </Row>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  card: {
    // Taps pass through to the header beneath.
    pointerEvents: 'none',
    maxWidth: size.column,
    marginHorizontal: space.lg,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: radius.lg,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
    boxShadow: '0 6px 20px rgba(0, 0, 0, 0.22)',
  },
}));
