// Each package's root module would bundle all of its weights.
import { Figtree_400Regular } from '@expo-google-fonts/figtree/400Regular';
import { Figtree_500Medium } from '@expo-google-fonts/figtree/500Medium';
import { Figtree_600SemiBold } from '@expo-google-fonts/figtree/600SemiBold';
import { Figtree_700Bold } from '@expo-google-fonts/figtree/700Bold';
import { Literata_400Regular } from '@expo-google-fonts/literata/400Regular';
import { Literata_500Medium } from '@expo-google-fonts/literata/500Medium';
import { Literata_600SemiBold } from '@expo-google-fonts/literata/600SemiBold';

// These copies have no ligatures, which would draw `=>` and `!=` as symbols that are not in the
// text. On Android, React Native ignores the `fontVariant` values that turn ligatures off.
import JetBrainsMono_400Regular from '../../../assets/fonts/JetBrainsMono_400Regular.ttf';
import JetBrainsMono_600SemiBold from '../../../assets/fonts/JetBrainsMono_600SemiBold.ttf';

/** The argument of expo-font's `useFonts`. Each key is a `fontFamily` value. */
export const FONT_ASSETS = {
  Figtree_400Regular,
  Figtree_500Medium,
  Figtree_600SemiBold,
  Figtree_700Bold,
  JetBrainsMono_400Regular,
  JetBrainsMono_600SemiBold,
  Literata_400Regular,
  Literata_500Medium,
  Literata_600SemiBold,
};

export type FontFamily = keyof typeof FONT_ASSETS;
