import { Platform, type ViewStyle } from 'react-native';

/** For what a transform moves every frame. A browser would otherwise paint it again each time. */
export const OWN_LAYER = (Platform.OS === 'web' ? { willChange: 'transform' } : {}) as ViewStyle;
