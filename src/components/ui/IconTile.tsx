import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, tint } from '@/theme';

import { Icon, type IconName } from './Icon';

interface IconTileProps {
  icon: IconName;
  /** A six-digit hex colour. */
  color?: string;
}

/** The tinted square that starts a row. */
export function IconTile({ icon, color = colors.actionText }: IconTileProps): ReactElement {
  return (
    <View style={[styles.tile, { backgroundColor: tint(color, 0.14) }]}>
      <Icon name={icon} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: 42,
    height: 42,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.md,
  },
});
