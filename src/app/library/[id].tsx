import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { ExampleScreen } from '@/features/library/ExampleScreen';

export default function ExampleRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <ExampleScreen id={id} />;
}
