import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { IconName } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { Text } from '@/components/ui/Text';
import { statusText, type ImportItem } from '@/stores/import.store';
import { colors, radii, space } from '@/theme';

interface ImportRowProps {
  item: ImportItem;
}

const LOOKS: Record<ImportItem['status'], { icon: IconName; color: string }> = {
  waiting: { icon: 'time-outline', color: colors.actionText },
  copying: { icon: 'download-outline', color: colors.active },
  added: { icon: 'checkmark', color: colors.success },
  restored: { icon: 'checkmark', color: colors.success },
  duplicate: { icon: 'copy-outline', color: colors.warning },
  skipped: { icon: 'remove', color: colors.actionText },
  'no-space': { icon: 'alert-circle-outline', color: colors.dangerText },
  failed: { icon: 'alert-circle-outline', color: colors.dangerText },
};

export const ImportRow = memo(function ImportRow({ item }: ImportRowProps): ReactElement {
  const { icon, color } = LOOKS[item.status];
  return (
    <View style={styles.row}>
      <IconTile icon={icon} color={color} />
      <View style={styles.words}>
        <Text variant="bodyStrong" numberOfLines={1} ellipsizeMode="middle">
          {item.name}
        </Text>
        {item.status === 'copying' ? (
          <View
            accessible
            role="progressbar"
            aria-label={`${statusText(item)} ${item.name}`}
            aria-valuemin={0}
            aria-valuemax={100}
            aria-valuenow={item.percent}
            style={styles.rail}
          >
            <View style={[styles.progress, { width: `${item.percent}%` }]} />
          </View>
        ) : (
          <Text variant="caption" color={color}>
            {statusText(item)}
          </Text>
        )}
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.sm,
    borderRadius: radii.lg,
    backgroundColor: colors.glassFaint,
  },
  words: { flex: 1, gap: space.xxs },
  // With its margins it is as tall as the caption, so that a row never changes height.
  rail: {
    height: space.xs,
    marginVertical: space.xs + space.xxs,
    marginRight: space.sm,
    overflow: 'hidden',
    borderRadius: radii.pill,
    backgroundColor: colors.rail,
  },
  progress: { height: '100%', backgroundColor: colors.active },
});
