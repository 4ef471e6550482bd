import { AtkinsonHyperlegibleNext_400Regular } from '@expo-google-fonts/atkinson-hyperlegible-next/400Regular';
import { AtkinsonHyperlegibleNext_700Bold } from '@expo-google-fonts/atkinson-hyperlegible-next/700Bold';
import { AtkinsonHyperlegibleNext_800ExtraBold } from '@expo-google-fonts/atkinson-hyperlegible-next/800ExtraBold';

import { FONTS } from './typography';

export const FONT_FILES = {
  [FONTS.regular]: AtkinsonHyperlegibleNext_400Regular,
  [FONTS.bold]: AtkinsonHyperlegibleNext_700Bold,
  [FONTS.extraBold]: AtkinsonHyperlegibleNext_800ExtraBold,
};
