import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { formatTime } from '@/lib/time';
import { jumpStore, useJumpedFromMs } from '@/stores/app/jump';
import { colors, iconSizes, radii, space } from '@/theme';

export function BackChip(): ReactElement | null {
  const toMs = useJumpedFromMs();
  if (toMs === null) return null;
  const label = `Back to ${formatTime(toMs)}`;
  return (
    <Touchable label={label} onPress={jumpStore.getState().undo} style={styles.box}>
      <View style={styles.face}>
        <Icon name="arrow-undo" size={iconSizes.xs} color={colors.actionText} />
        <Text variant="label">{label}</Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  box: { position: 'absolute', top: 0, left: space.sm, justifyContent: 'center' },
  face: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs + space.xxs,
    minHeight: 32,
    paddingHorizontal: space.md,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.handle,
    backgroundColor: colors.floating,
  },
});
