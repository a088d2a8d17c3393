import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, space } from '@/theme';

import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface ActionRowProps extends TouchableProps {
  icon: IconName;
  hint?: string | undefined;
  destructive?: boolean | undefined;
}

/** One choice in a sheet or list. Children are drawn at its end. */
export function ActionRow({
  icon,
  hint,
  destructive = false,
  style,
  children,
  ...touchable
}: ActionRowProps): ReactElement {
  return (
    <Touchable
      {...touchable}
      label={hint ? `${touchable.label}, ${hint}` : touchable.label}
      style={[styles.row, style]}
    >
      <IconTile icon={icon} color={destructive ? colors.dangerText : colors.actionText} />
      <View style={styles.words}>
        <Text
          variant="bodyStrong"
          color={destructive ? colors.dangerText : colors.text}
          numberOfLines={1}
        >
          {touchable.label}
        </Text>
        {hint ? (
          <Text variant="caption" color={colors.textMuted} numberOfLines={1}>
            {hint}
          </Text>
        ) : null}
      </View>
      {children}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingVertical: space.sm,
    paddingHorizontal: space.md,
    borderRadius: radii.lg,
    backgroundColor: colors.glassFaint,
  },
  words: { flex: 1 },
});
