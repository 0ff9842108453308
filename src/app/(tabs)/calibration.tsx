import type { ReactNode } from 'react';

import { UnfinishedImport } from '@/features/backup/UnfinishedImport';
import { CalibrationScreen } from '@/features/calibration/CalibrationScreen';

export default function CalibrationRoute(): ReactNode {
  return <CalibrationScreen notices={<UnfinishedImport />} />;
}
