import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { colors, iconSizes, sizes, space } from '@/theme';

export interface TabProps {
  /** There is room for all of the tab's rows. */
  tall: boolean;
}

export interface PanelRow {
  name: string;
  content: ReactNode;
  /** Its share of a tall panel's height, if not 1. */
  weight?: number;
}

interface PanelRowsProps extends TabProps {
  rows: PanelRow[];
}

/** A tab's rows: stacked in a tall panel, and one at a time, behind a button, in a short one. */
export function PanelRows({ tall, rows }: PanelRowsProps): ReactElement {
  const [turns, setTurns] = useState(0);
  const [shown, next] = [rows[turns % rows.length], rows[(turns + 1) % rows.length]];

  if (tall) {
    return (
      <View style={[styles.stack, rows.length < 3 && styles.airy]}>
        {rows.map(({ name, content, weight = 1 }) => (
          <View key={name} style={[styles.row, { flex: weight }]}>
            {content}
          </View>
        ))}
      </View>
    );
  }
  return (
    <View style={[styles.row, styles.only]}>
      {shown?.content}
      {next && next !== shown && (
        <Touchable
          label={`Show ${next.name}`}
          feel="tick"
          onPress={() => setTurns(turns + 1)}
          style={styles.turn}
        >
          <Icon name="chevron-forward" size={iconSizes.sm} color={colors.textSoft} />
          <Text variant="labelSmall" color={colors.textSoft} numberOfLines={1}>
            {next.name}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { flex: 1, paddingBottom: space.xs - 1, paddingHorizontal: space.sm - 1 },
  airy: { paddingTop: space.sm - 1, paddingBottom: space.sm - 1 },
  row: { flexDirection: 'row', minHeight: sizes.touch },
  only: { flex: 1, padding: space.xs - 1 },
  turn: { width: sizes.touch, alignItems: 'center', justifyContent: 'center' },
});
