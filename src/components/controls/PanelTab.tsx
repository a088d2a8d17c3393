import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { colors, radii, shadows, space } from '@/theme';
import { controlSizes } from '@/theme/controls';

interface PanelTabProps {
  label: string;
  selected: boolean;
  /** Its settings are changing the sound. */
  inUse: boolean;
  onPress: () => void;
}

export function PanelTab({ label, selected, inUse, onPress }: PanelTabProps): ReactElement {
  return (
    <Touchable
      role="tab"
      label={label}
      active={selected}
      feel="tick"
      onPress={onPress}
      style={styles.tab}
    >
      <View>
        <Text variant="label" color={selected ? colors.text : colors.textMuted} numberOfLines={1}>
          {label}
        </Text>
        {inUse && <View testID="in-use" style={styles.dot} />}
      </View>
      {selected && <View style={styles.marker} />}
    </Touchable>
  );
}

const lit = {
  position: 'absolute',
  borderRadius: radii.pill,
  backgroundColor: colors.active,
} as const;

const styles = StyleSheet.create({
  tab: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  dot: {
    ...lit,
    width: controlSizes.dot,
    height: controlSizes.dot,
    top: -space.xxs,
    right: -controlSizes.dot,
  },
  marker: { ...lit, ...controlSizes.tabMarker, bottom: -1, boxShadow: shadows.active },
});
