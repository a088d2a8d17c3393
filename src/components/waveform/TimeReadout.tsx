import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useDerivedValue } from 'react-native-reanimated';

import { playhead } from '@/hooks/usePlayhead';
import { formatTime, formatTimeTenths } from '@/lib/time';
import { colors, typography } from '@/theme';

import { LiveText } from './LiveText';

interface TimeReadoutProps {
  kind: 'elapsed' | 'remaining';
  durationMs: number;
  small: boolean;
}

/** The advance of the monospaced face, as a share of its size. */
const LETTER_WIDTH = 0.6;

/** Room for the longest text that a track of this length shows. */
export function readoutWidth(durationMs: number, small: boolean): number {
  const { fontSize } = small ? typography.numberSmall : typography.number;
  return Math.ceil(formatTimeTenths(durationMs).length * fontSize * LETTER_WIDTH) + 2;
}

/** The elapsed time gains tenths while a finger has the track. */
export function TimeReadout({ kind, durationMs, small }: TimeReadoutProps): ReactElement {
  const text = useDerivedValue(() => {
    const positionMs = Math.min(durationMs, playhead.positionMs.get());
    // Counted in the same whole seconds, the two times tick together and add up to the length.
    if (kind === 'remaining')
      return `-${formatTime(durationMs - Math.floor(positionMs / 1000) * 1000)}`;
    return playhead.motion.get() === 'motor'
      ? formatTime(positionMs)
      : formatTimeTenths(positionMs);
  });
  const size = small ? typography.numberSmall : typography.number;
  const box = { width: readoutWidth(durationMs, small), height: size.lineHeight };
  return <LiveText text={text} style={[size, box, styles[kind]]} testID={`${kind}-time`} />;
}

const styles = StyleSheet.create({
  elapsed: { color: colors.text, fontFamily: typography.numberStrong.fontFamily },
  remaining: { color: colors.textMuted, textAlign: 'right' },
});
