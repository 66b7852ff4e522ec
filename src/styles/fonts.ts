// Importing each weight from its own path keeps the other weights out of the bundle.
import { Fraunces_600SemiBold } from '@expo-google-fonts/fraunces/600SemiBold';
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import Ionicons from '@expo/vector-icons/Ionicons';
import type { FontSource } from 'expo-font';

import { fontFamilies } from './tokens';

export const fontAssets: Record<string, FontSource> = {
  [fontFamilies.title]: Fraunces_600SemiBold,
  [fontFamilies.regular]: Inter_400Regular,
  [fontFamilies.semibold]: Inter_600SemiBold,
  [fontFamilies.bold]: Inter_700Bold,
  ...Ionicons.font,
};
