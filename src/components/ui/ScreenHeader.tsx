import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, sizes, space } from '@/theme';

import { Text } from './Text';

interface ScreenHeaderProps {
  title: string;
  subtitle?: string | undefined;
  /** Before the title, such as a back button. */
  leading?: ReactNode;
  /** Buttons at the end. */
  children?: ReactNode;
}

/** The top of a full screen, clear of the status bar. */
export function ScreenHeader({
  title,
  subtitle,
  leading,
  children,
}: ScreenHeaderProps): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.header, { marginTop: insets.top + space.md }]}>
      {leading}
      <View style={styles.words}>
        <Text role="heading" variant="display" numberOfLines={1}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" color={colors.textSoft} numberOfLines={1}>
            {subtitle}
          </Text>
        ) : null}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: 52,
    marginBottom: space.md,
    paddingHorizontal: sizes.gutter,
  },
  words: { flex: 1, paddingLeft: space.xxs },
});
