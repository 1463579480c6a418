import { BarlowCondensed_700Bold } from '@expo-google-fonts/barlow-condensed/700Bold';
import { BarlowCondensed_800ExtraBold_Italic } from '@expo-google-fonts/barlow-condensed/800ExtraBold_Italic';
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';

/** Bundled font files, keyed by the names in FONT_FAMILY. */
export const FONT_ASSETS = {
  BarlowCondensed_700Bold,
  BarlowCondensed_800ExtraBold_Italic,
  Inter_400Regular,
  Inter_600SemiBold,
};
