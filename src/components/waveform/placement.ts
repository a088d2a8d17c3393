import { PixelRatio, type ViewStyle } from 'react-native';

import type { Viewport } from '@/domain/waveform-tiles';

const PIXELS_PER_DP = PixelRatio.get();

/** Thin bars shimmer when they move by parts of a pixel. */
export function toPixel(dp: number): number {
  'worklet';
  return Math.round(dp * PIXELS_PER_DP) / PIXELS_PER_DP;
}

/** Where a moment of the track is in a scrolling view of this width. */
export function xInView(positionMs: number, view: Viewport, width: number): number {
  'worklet';
  return toPixel(width / 2 + (positionMs - view.centreMs) / view.msPerDp);
}

/** For what is as tall as its strip and is moved along it by a transform. */
export const ALONG_STRIP: ViewStyle = {
  position: 'absolute',
  left: 0,
  top: 0,
  bottom: 0,
};
