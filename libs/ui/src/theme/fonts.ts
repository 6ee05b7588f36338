import { Montserrat_600SemiBold } from '@expo-google-fonts/montserrat/600SemiBold';
import { OpenSans_400Regular } from '@expo-google-fonts/open-sans/400Regular';
import { OpenSans_600SemiBold } from '@expo-google-fonts/open-sans/600SemiBold';

/** Maps each font family to its asset, for expo-font's `useFonts`. */
export const fontAssets = {
  Montserrat_600SemiBold,
  OpenSans_400Regular,
  OpenSans_600SemiBold,
};

export const fontFamilies = {
  heading: 'Montserrat_600SemiBold',
  regular: 'OpenSans_400Regular',
  strong: 'OpenSans_600SemiBold',
} satisfies Record<string, keyof typeof fontAssets>;
