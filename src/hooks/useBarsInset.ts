import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { sizes, space } from '@/theme';

/** The bottom padding that lets a tab's content scroll clear of the capsule and the tab bar. */
export function useBarsInset(): number {
  const { bottom } = useSafeAreaInsets();
  return Math.max(bottom, space.sm) + sizes.tabBar + space.sm + sizes.capsule + space.md;
}
