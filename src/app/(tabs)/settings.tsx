import type { ReactNode } from 'react';

import { DataSection } from '@/features/backup/DataSection';
import { ModelSection } from '@/features/drafting/model/ModelSection';
import { SettingsScreen } from '@/features/settings/SettingsScreen';

export default function SettingsRoute(): ReactNode {
  return (
    <SettingsScreen>
      <DataSection />
      <ModelSection />
    </SettingsScreen>
  );
}
