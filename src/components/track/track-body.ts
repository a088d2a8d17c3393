import type { ViewStyle } from 'react-native';

import { space } from '@/theme';

/** The part of a row, or of the capsule, that is pressed: artwork, then words. */
export const TRACK_BODY: ViewStyle = {
  flex: 1,
  alignSelf: 'stretch',
  flexDirection: 'row',
  alignItems: 'center',
  gap: space.md,
  paddingLeft: space.sm + space.xxs,
};
