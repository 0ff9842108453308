import type { ReactNode } from 'react';

import { MissingBoards } from '@/features/backup/MissingBoards';
import { CalibrationScreen } from '@/features/calibration/CalibrationScreen';

export default function CalibrationRoute(): ReactNode {
  return <CalibrationScreen notices={<MissingBoards />} />;
}
