import * as Haptics from 'expo-haptics';
import { Platform } from 'react-native';

const PATTERNS = {
  light: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light),
  medium: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium),
  tick: () => Haptics.selectionAsync(),
};

export type HapticKind = keyof typeof PATTERNS;

/** Browsers can only buzz, so they stay still. A worklet calls this through `scheduleOnRN`. */
export function haptic(kind: HapticKind): void {
  if (Platform.OS !== 'web') void PATTERNS[kind]();
}
