import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, space } from '@/theme';

import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';

interface SettingsRowProps {
  icon: IconName;
  title: string;
  hint: string;
  /** A figure at the end of the row, such as "8 s". */
  value?: string;
  /** A control at the end of the row, such as a switch. */
  control?: ReactNode;
  /** A control under the row, such as a slider. */
  children?: ReactNode;
}

export function SettingsRow({
  icon,
  title,
  hint,
  value,
  control,
  children,
}: SettingsRowProps): ReactElement {
  return (
    <View>
      <View style={styles.row}>
        <IconTile icon={icon} />
        <View style={styles.words}>
          <Text variant="subheading">{title}</Text>
          <Text variant="caption" color={colors.textMuted}>
            {hint}
          </Text>
        </View>
        {value ? (
          <Text variant="numberStrong" color={colors.active}>
            {value}
          </Text>
        ) : null}
        {control}
      </View>
      {children ? <View style={styles.under}>{children}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  // A slider's touch area is mostly air, which counts towards the gap after it.
  under: { marginBottom: -space.md },
  words: { flex: 1, gap: space.xxs },
});
