import type { FalsifierState } from '@/features/domain/falsifiers';

const LABELS: Record<FalsifierState, string> = {
  notSet: 'No falsifier set',
  notObserved: 'Falsifier not observed',
  observed: 'Falsifier observed',
  observedSetAside: 'Falsifier observed, set aside',
};

export function describeFalsifier(state: FalsifierState): string {
  return LABELS[state];
}
