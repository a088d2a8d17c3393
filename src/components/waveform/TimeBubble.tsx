import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useAnimatedStyle, useDerivedValue, type SharedValue } from 'react-native-reanimated';

import { MovingView } from '@/components/ui/MovingView';
import { clamp } from '@/domain/clamp';
import { overviewMsAt, type SeekGesture, type Strip } from '@/domain/seek-gesture';
import { playhead } from '@/hooks/usePlayhead';
import { formatTime, formatTimeTenths } from '@/lib/time';
import { colors, radii, shadows, space, typography } from '@/theme';

import { LiveText } from './LiveText';
import { ALONG_STRIP, toPixel } from './placement';
import { readoutWidth } from './TimeReadout';

interface TimeBubbleProps {
  gesture: SharedValue<SeekGesture>;
  /** The overview. */
  strip: Strip;
  durationMs: number;
  /** Of the strip's touch area, from the card's inner edge. */
  left: number;
  bottom: number;
  cardWidth: number;
}

const HEIGHT = 30;

/** The time under a finger on the overview, shown above it where the finger does not hide it. */
export function TimeBubble({
  gesture,
  strip,
  durationMs,
  left,
  bottom,
  cardWidth,
}: TimeBubbleProps): ReactElement {
  const width = readoutWidth(durationMs, false) + 2 * space.sm;
  const atMs = useDerivedValue(() => {
    const now = gesture.get();
    if (!('strip' in now) || now.strip !== 'overview') return null;
    if (now.phase === 'pressed') return overviewMsAt(now.finger.x, strip, durationMs);
    return playhead.motion.get() === 'scrubbed' ? playhead.positionMs.get() : null;
  });
  const text = useDerivedValue(() => {
    const now = gesture.get();
    const ms = atMs.get();
    if (ms === null) return '';
    return now.phase === 'dragging' && now.drag.gear > 1 ? formatTimeTenths(ms) : formatTime(ms);
  });
  const placement = useAnimatedStyle(() => {
    const x = left + strip.left + ((atMs.get() ?? 0) / durationMs) * strip.width - width / 2;
    return {
      opacity: atMs.get() === null ? 0 : 1,
      transform: [{ translateX: toPixel(clamp(x, space.xs, cardWidth - width - space.xs)) }],
    };
  });
  return (
    <MovingView aria-hidden style={[styles.bubble, { width, bottom }, placement]}>
      <LiveText text={text} style={[styles.text, { width }]} testID="time-bubble" />
    </MovingView>
  );
}

const styles = StyleSheet.create({
  bubble: {
    ...ALONG_STRIP,
    top: 'auto',
    height: HEIGHT,
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.text,
    boxShadow: shadows.floating,
    pointerEvents: 'none',
  },
  text: {
    ...typography.numberStrong,
    height: typography.numberStrong.lineHeight,
    color: colors.textOnBright,
    textAlign: 'center',
  },
});
