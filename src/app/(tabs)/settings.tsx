import type { ReactNode } from 'react';

import { DataSection } from '@/features/backup/DataSection';
import { SettingsScreen } from '@/features/settings/SettingsScreen';

export default function SettingsRoute(): ReactNode {
  return (
    <SettingsScreen>
      <DataSection />
    </SettingsScreen>
  );
}
