import { router } from 'expo-router';
import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { LeaveScreen } from '@/components/ui/LeaveScreen';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import type { Track } from '@/domain/models';
import { useLibrary } from '@/stores/app/library';
import { usePlayer } from '@/stores/app/player';
import { space } from '@/theme';

type Reading = { lyrics: string | null } | 'failed' | 'waiting';

/** An edit makes a new track object, so saved lyrics are read again. */
function useLyrics(track: Track): Reading {
  const readLyrics = useLibrary((state) => state.readLyrics);
  const [reading, setReading] = useState<Reading>('waiting');
  useEffect(() => {
    let wanted = true;
    readLyrics(track.id).then(
      (lyrics) => wanted && setReading({ lyrics }),
      () => wanted && setReading('failed'),
    );
    return () => void (wanted = false);
  }, [readLyrics, track]);
  return reading;
}

function Lyrics({ track }: { track: Track }): ReactElement | null {
  const reading = useLyrics(track);
  if (reading === 'waiting') return null;
  if (reading === 'failed') {
    return (
      <EmptyState
        icon="alert-circle-outline"
        title="The lyrics could not be read"
        hint="Close this and try again."
      />
    );
  }
  if (reading.lyrics) {
    // Focusable, so that the arrow keys can scroll it.
    return (
      <Text variant="heading" {...{ tabIndex: 0 }} style={styles.lyrics}>
        {reading.lyrics}
      </Text>
    );
  }
  return (
    <EmptyState
      icon="chatbox-ellipses-outline"
      title="No lyrics yet"
      hint="Type or paste them in Edit Track."
    >
      <Button
        label="Add lyrics"
        look="tinted"
        onPress={() => router.push(`/track/${track.id}/edit`)}
      />
    </EmptyState>
  );
}

/** The lyrics of whatever is playing, over the Deck. */
export function LyricsSheet(): ReactElement {
  const track = usePlayer((state) => state.track);
  if (!track) return <LeaveScreen />;
  return (
    <Sheet title="Lyrics" subtitle={track.title}>
      <Lyrics key={track.id} track={track} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  lyrics: { lineHeight: space.xxl, paddingBottom: space.lg },
});
