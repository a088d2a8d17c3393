import { JetBrainsMono_400Regular } from '@expo-google-fonts/jetbrains-mono/400Regular';
import { JetBrainsMono_600SemiBold } from '@expo-google-fonts/jetbrains-mono/600SemiBold';
import { Manrope_500Medium } from '@expo-google-fonts/manrope/500Medium';
import { Manrope_600SemiBold } from '@expo-google-fonts/manrope/600SemiBold';
import { Outfit_600SemiBold } from '@expo-google-fonts/outfit/600SemiBold';
import { Outfit_700Bold } from '@expo-google-fonts/outfit/700Bold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';

/** Each is registered under the name that the theme's `fonts` asks for. */
const FONT_FILES = {
  Outfit_600SemiBold,
  Outfit_700Bold,
  Manrope_500Medium,
  Manrope_600SemiBold,
  JetBrainsMono_400Regular,
  JetBrainsMono_600SemiBold,
  ...(Ionicons.font as Record<string, number>),
};

/** True once the bundled fonts have loaded, or failed to: the system's own will do then. */
export function useAppFonts(): boolean {
  const [loaded, error] = useFonts(FONT_FILES);
  return loaded || error !== null;
}
