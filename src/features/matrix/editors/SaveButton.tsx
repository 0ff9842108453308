import type { ReactNode } from 'react';

import { Button } from '@/components/Button';
import type { PressHandler } from '@/components/useSinglePress';

interface SaveButtonProps {
  /** A field has an error, which in a long form may be out of sight. */
  blocked: boolean;
  onPress: PressHandler;
}

export function SaveButton({ blocked, onPress }: SaveButtonProps): ReactNode {
  return (
    <Button
      label="Save"
      variant="primary"
      disabledReason={blocked ? 'Correct the marked field to save.' : undefined}
      onPress={onPress}
    />
  );
}
