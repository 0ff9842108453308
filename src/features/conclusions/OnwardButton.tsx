import { useEffect, useState, type ComponentProps, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/Button';

const DOUBLE_TAP_MS = 300;

/**
 * A main button that appears where the last one was. It lets the second half of a double tap
 * pass, which would otherwise skip the screen that it is on.
 */
export function OnwardButton(props: ComponentProps<typeof Button>): ReactNode {
  const [arriving, setArriving] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setArriving(false), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, []);
  return <Button variant="primary" style={arriving && styles.untouchable} {...props} />;
}

const styles = StyleSheet.create({ untouchable: { pointerEvents: 'none' } });
