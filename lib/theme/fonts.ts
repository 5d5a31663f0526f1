import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_800ExtraBold } from '@expo-google-fonts/inter/800ExtraBold';
import { JetBrainsMono_400Regular } from '@expo-google-fonts/jetbrains-mono/400Regular';

/** Each weight is a family of its own, named as in tailwind.config.js. */
export const FONT_ASSETS = {
  Body: Inter_400Regular,
  Strong: Inter_600SemiBold,
  Heavy: Inter_800ExtraBold,
  Code: JetBrainsMono_400Regular,
};
