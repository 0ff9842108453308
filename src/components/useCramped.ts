import { useWindowDimensions } from 'react-native';

import { useTextScale } from './platform/textSize';

const NARROWEST_ROOMY = 360;

/** On a small phone or with large text, a footer's buttons would stack and crowd out the screen. */
export function useCramped(): boolean {
  return useWindowDimensions().width / useTextScale() < NARROWEST_ROOMY;
}
