import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ButtonFace, INK_ON } from '@/components/ui/ButtonFace';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useDeckView } from '@/stores/app/deck-view';
import { colors, radii, space } from '@/theme';

import { CutPad } from './CutPad';
import { ScratchZoom } from './ScratchZoom';

interface ScratchPadsProps {
  /** The height of their row. Without one they fill a column beside the turntable. */
  height?: number;
  zoom?: boolean;
}

export function ScratchPads({ height, zoom = false }: ScratchPadsProps): ReactElement {
  const slip = useDeckView((state) => state.slip);
  const toggleSlip = useDeckView((state) => state.toggleSlip);
  const upright = height === undefined;
  const look = slip ? 'active' : 'glass';
  return (
    <View style={upright ? styles.column : [styles.row, { height }]}>
      <CutPad upright={upright} />
      <Touchable
        label="Slip"
        active={slip}
        feel="tick"
        onPress={toggleSlip}
        style={!upright && (zoom ? styles.narrowSlip : styles.wideSlip)}
      >
        <ButtonFace look={look} style={styles.slipFace}>
          <View style={[styles.lamp, slip && styles.lit]} />
          <Text variant="bodyStrong" color={INK_ON[look]}>
            Slip
          </Text>
        </ButtonFace>
      </Touchable>
      {zoom && <ScratchZoom />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: space.sm },
  column: { flex: 1, gap: space.sm },
  narrowSlip: { width: '21%' },
  wideSlip: { width: '31%' },
  slipFace: { flexGrow: 1 },
  lamp: { width: 7, height: 7, borderRadius: radii.pill, backgroundColor: colors.handle },
  lit: { backgroundColor: colors.active },
});
