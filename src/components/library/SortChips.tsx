import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { sortAfterChoosing, type Sort, type SortField } from '@/domain/library-view';
import { space } from '@/theme';

interface SortChipsProps {
  sort: Sort;
  onChange: (sort: Sort) => void;
}

const FIELDS: { field: SortField; text: string }[] = [
  { field: 'title', text: 'Title' },
  { field: 'artist', text: 'Artist' },
  { field: 'addedAt', text: 'Date added' },
  { field: 'bpm', text: 'BPM' },
];

export function SortChips({ sort, onChange }: SortChipsProps): ReactElement {
  const order = sort.descending ? 'descending' : 'ascending';
  const arrow = sort.descending ? 'arrow-down' : 'arrow-up';
  return (
    <View role="group" aria-label="Sort by" style={styles.chips}>
      {FIELDS.map(({ field, text }) => {
        const active = field === sort.field;
        return (
          <Chip
            key={field}
            text={text}
            label={active ? `${text}, ${order}` : text}
            icon={active ? arrow : undefined}
            active={active}
            onPress={() => onChange(sortAfterChoosing(sort, field))}
            style={styles.chip}
          />
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm },
  chip: { flexGrow: 1 },
});
