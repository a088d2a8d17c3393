import { useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { CUE_SLOTS } from '@/domain/cues';
import { playhead } from '@/hooks/usePlayhead';
import { haptic } from '@/lib/haptics';
import { formatTimeTenths } from '@/lib/time';
import { useControls } from '@/stores/app/controls';
import { usePlayer } from '@/stores/app/player';
import { colors, radii, space } from '@/theme';
import { controlSizes } from '@/theme/controls';
import { cueColor } from '@/theme/waveform';

import { Pad } from './Pad';
import { PadGrid } from './PadGrid';
import type { TabProps } from './PanelRows';

function CuePad({ slot, tall }: TabProps & { slot: number }): ReactElement {
  const cue = useControls((state) => state.cues.find((each) => each.slot === slot));
  const setCue = useControls((state) => state.setCue);
  const clearCue = useControls((state) => state.clearCue);
  const seek = usePlayer((state) => state.seek);
  // A cue belongs where the finger landed, though only its lift tells a tap from a long press.
  const landedAtMs = useRef(0);
  const time = cue && formatTimeTenths(cue.positionMs);
  const badge = controlSizes.cueBadge[tall ? 'tall' : 'short'];

  const clear = (): void => {
    haptic('medium');
    clearCue(slot);
  };

  return (
    <Pad
      label={`Cue ${slot}, ${time ?? 'tap to set'}`}
      color={cue ? cueColor(slot) : null}
      feel="none"
      onPressIn={() => {
        landedAtMs.current = playhead.positionMs.get();
        haptic('light');
      }}
      onPress={() => (cue ? seek(cue.positionMs) : setCue(slot, landedAtMs.current))}
      onLongPress={cue && clear}
      faceStyle={[tall ? styles.wide : styles.narrow, !cue && styles.empty]}
    >
      <View
        style={[
          styles.badge,
          { width: badge, height: badge, backgroundColor: cue ? cueColor(slot) : colors.glass },
        ]}
      >
        <Text variant="label" color={cue ? colors.textOnBright : colors.textSoft}>
          {slot}
        </Text>
      </View>
      {time ? (
        <Text variant={tall ? 'numberStrong' : 'numberSmall'} numberOfLines={1}>
          {time}
        </Text>
      ) : (
        <Text variant={tall ? 'body' : 'caption'} color={colors.textMuted} numberOfLines={1}>
          {tall ? 'Tap to set' : 'Set'}
        </Text>
      )}
    </Pad>
  );
}

export function CuePads({ tall }: TabProps): ReactElement {
  return (
    <PadGrid
      tall={tall}
      pads={CUE_SLOTS.map((slot) => (
        <CuePad key={slot} slot={slot} tall={tall} />
      ))}
    />
  );
}

const styles = StyleSheet.create({
  wide: {
    flexDirection: 'row',
    justifyContent: 'flex-start',
    gap: space.md,
    paddingLeft: space.md,
  },
  narrow: { gap: space.xxs },
  empty: { borderStyle: 'dashed', borderColor: colors.handle },
  badge: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.sm - space.xxs },
});
