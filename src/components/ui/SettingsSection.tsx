import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, space } from '@/theme';

import { Card } from './Card';
import { Text } from './Text';

interface SettingsSectionProps {
  title: string;
  children: ReactNode;
}

export function SettingsSection({ title, children }: SettingsSectionProps): ReactElement {
  return (
    <View style={styles.section}>
      <Text role="heading" variant="overline" color={colors.active} style={styles.title}>
        {title}
      </Text>
      <Card contentStyle={styles.rows}>{children}</Card>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: space.sm },
  title: { marginLeft: space.xs },
  rows: { gap: space.xl },
});
