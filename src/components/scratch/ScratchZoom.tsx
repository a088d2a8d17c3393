import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { useSettings } from '@/stores/app/settings';
import { colors, radii, space } from '@/theme';

/** Seconds across the waveform. Each press halves or doubles it. */
const CLOSEST_SPAN_SEC = 0.5;
const WIDEST_SPAN_SEC = 8;

/** Scratch mode zooms by buttons, because a second finger on the waveform cuts. */
export function ScratchZoom(): ReactElement {
  const spanSec = useSettings((state) => state.settings.scratchSpanSec);
  const change = useSettings((state) => state.change);
  return (
    <View style={styles.zoom}>
      <IconButton
        icon="remove"
        label="Zoom out"
        look="bare"
        feel="tick"
        disabled={spanSec >= WIDEST_SPAN_SEC}
        onPress={() => void change({ scratchSpanSec: spanSec * 2 })}
      />
      <Text variant="numberSmall" color={colors.textSoft} aria-live="polite" style={styles.span}>
        {spanSec < 1 ? '½' : spanSec}s
      </Text>
      <IconButton
        icon="add"
        label="Zoom in"
        look="bare"
        feel="tick"
        disabled={spanSec <= CLOSEST_SPAN_SEC}
        onPress={() => void change({ scratchSpanSec: spanSec / 2 })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  zoom: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.glass,
  },
  span: { marginHorizontal: -space.xs, pointerEvents: 'none' },
});
