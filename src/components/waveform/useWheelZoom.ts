import type { RefObject } from 'react';
import type { View } from 'react-native';

import type { Zoom } from './useZoom';

/** Phones have no wheel. */
export function useWheelZoom(_view: RefObject<View | null>, _zoom: Zoom | null): void {}
