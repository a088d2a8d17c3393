import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { EmptyState } from '@/components/ui/EmptyState';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useBarsInset } from '@/hooks/useBarsInset';
import { summariseTracks } from '@/lib/words';
import { useLibrary } from '@/stores/app/library';

import { ImportButton } from './ImportButton';
import { TrackBrowser } from './TrackBrowser';

export function LibraryScreen(): ReactElement {
  const tracks = useLibrary((state) => state.tracks);
  const paddingBottom = useBarsInset();

  if (tracks.length === 0) {
    return (
      <>
        <ScreenHeader title="Library" />
        <ScrollView contentContainerStyle={[styles.empty, { paddingBottom }]}>
          <EmptyState
            icon="disc-outline"
            title="No music yet"
            hint="Add audio files from this device or your cloud drive."
          >
            <ImportButton />
          </EmptyState>
        </ScrollView>
      </>
    );
  }
  return (
    <>
      <ScreenHeader title="Library" subtitle={summariseTracks(tracks)}>
        <ImportButton />
      </ScreenHeader>
      <TrackBrowser tracks={tracks} />
    </>
  );
}

const styles = StyleSheet.create({
  empty: { flexGrow: 1 },
});
