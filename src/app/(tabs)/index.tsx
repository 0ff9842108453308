import type { ReactNode } from 'react';

import { HomeScreen } from '@/features/boards/HomeScreen';
import { starterExamples } from '@/features/library/examples';

export default function HomeRoute(): ReactNode {
  return <HomeScreen examples={starterExamples} />;
}
