import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, iconSizes, space } from '@/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  /** What to do next. */
  hint: string;
  /** The button that does it. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, hint, children }: EmptyStateProps): ReactElement {
  return (
    <View style={styles.state}>
      <Icon name={icon} size={iconSizes.hero} color={colors.textMuted} />
      <View style={styles.words}>
        <Text role="heading" variant="heading" style={styles.centred}>
          {title}
        </Text>
        <Text color={colors.textMuted} style={styles.centred}>
          {hint}
        </Text>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.lg,
    padding: space.xxl,
  },
  words: { gap: space.sm, alignSelf: 'stretch' },
  centred: { textAlign: 'center' },
});
