import { Fraunces_600SemiBold } from '@expo-google-fonts/fraunces/600SemiBold';
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { useFonts } from 'expo-font';

import { fonts } from './theme';

/** True once the bundled fonts have loaded, or have failed and the system's must do. */
export function useAppFonts(): boolean {
  const [loaded, error] = useFonts({
    [fonts.serif]: Fraunces_600SemiBold,
    [fonts.regular]: Inter_400Regular,
    [fonts.strong]: Inter_600SemiBold,
  });
  return loaded || error !== null;
}
