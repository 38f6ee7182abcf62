import { ChakraPetch_600SemiBold } from '@expo-google-fonts/chakra-petch/600SemiBold';
import { ChakraPetch_700Bold } from '@expo-google-fonts/chakra-petch/700Bold';
import { Sora_400Regular } from '@expo-google-fonts/sora/400Regular';
import { Sora_600SemiBold } from '@expo-google-fonts/sora/600SemiBold';

/** Keyed by the family names that tailwind.config.js uses. */
export const FONT_FILES = {
  ChakraPetch_600SemiBold,
  ChakraPetch_700Bold,
  Sora_400Regular,
  Sora_600SemiBold,
};

/** Text follows the phone's size setting up to this factor. */
export const MAX_FONT_SCALE = 1.3;
