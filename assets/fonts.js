import { Montserrat_500Medium } from '@expo-google-fonts/montserrat/500Medium';
import { Montserrat_500Medium_Italic } from '@expo-google-fonts/montserrat/500Medium_Italic';
import { Montserrat_700Bold } from '@expo-google-fonts/montserrat/700Bold';
import { NotoSansDevanagari_400Regular } from '@expo-google-fonts/noto-sans-devanagari/400Regular';
import { NotoSansDevanagari_700Bold } from '@expo-google-fonts/noto-sans-devanagari/700Bold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { fonts } from '../theme.js';

export const FONT_FILES = {
  [fonts.regular.latin]: Montserrat_500Medium,
  [fonts.italic.latin]: Montserrat_500Medium_Italic,
  [fonts.bold.latin]: Montserrat_700Bold,
  [fonts.regular.devanagari]: NotoSansDevanagari_400Regular,
  [fonts.bold.devanagari]: NotoSansDevanagari_700Bold,
  ...Ionicons.font,
};
