import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { SegmentedSwitch, type Segment } from '@/components/ui/SegmentedSwitch';
import { useDeckView } from '@/stores/app/deck-view';
import type { DeckSurface } from '@/stores/deck-view.store';
import { sizes } from '@/theme';

interface DeckHeaderProps {
  trackId: string;
  width: number;
  onClose: () => void;
}

const SURFACES: Segment<DeckSurface>[] = [
  { value: 'waveform', label: 'Waveform', icon: 'pulse' },
  { value: 'turntable', label: 'Turntable', icon: 'disc-outline' },
];
const PLAIN_SURFACES = SURFACES.map((surface) => ({ ...surface, icon: undefined }));
const ICONS_FROM_WIDTH = 330;

export function DeckHeader({ trackId, width, onClose }: DeckHeaderProps): ReactElement {
  const surface = useDeckView((state) => state.surface);
  const setSurface = useDeckView((state) => state.setSurface);
  return (
    <View style={styles.header}>
      <IconButton icon="chevron-down" label="Close" size={40} onPress={onClose} />
      <SegmentedSwitch
        label="Deck view"
        segments={width < ICONS_FROM_WIDTH ? PLAIN_SURFACES : SURFACES}
        value={surface}
        onChange={setSurface}
      />
      <IconButton
        icon="ellipsis-horizontal"
        label="Track actions"
        size={40}
        onPress={() => router.push(`/track/${trackId}/actions`)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    height: sizes.touch,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});
