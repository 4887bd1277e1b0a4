import { PlayfairDisplay_600SemiBold } from '@expo-google-fonts/playfair-display/600SemiBold';
import { SourceSans3_400Regular } from '@expo-google-fonts/source-sans-3/400Regular';
import { SourceSans3_600SemiBold } from '@expo-google-fonts/source-sans-3/600SemiBold';
import { useFonts } from 'expo-font';

import { fontFamily } from './tokens';

/** Returns whether loading has ended. After a failure the app still opens, in the system font. */
export function useAppFonts(): boolean {
  const [isLoaded, error] = useFonts({
    [fontFamily.serif]: PlayfairDisplay_600SemiBold,
    [fontFamily.sans]: SourceSans3_400Regular,
    [fontFamily.sansStrong]: SourceSans3_600SemiBold,
  });
  return isLoaded || error !== null;
}
