import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { colors, sizes, space } from '@/theme';

interface ValueLabelProps {
  name: string;
  text: string;
  /** It is not at its neutral value. */
  changed: boolean;
}

/** Starts a row with what the row sets. */
export function ValueLabel({ name, text, changed }: ValueLabelProps): ReactElement {
  return (
    <View style={styles.words}>
      <Text variant="labelSmall" color={colors.textMuted} numberOfLines={1}>
        {name}
      </Text>
      <Text variant="numberSmall" color={changed ? colors.active : colors.text} numberOfLines={1}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  words: { flex: 1, minWidth: sizes.touch, justifyContent: 'center', paddingLeft: space.xs },
});
