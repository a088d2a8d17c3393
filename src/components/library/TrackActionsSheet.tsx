import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { TrackArtwork } from '@/components/track/TrackArtwork';
import { ActionRow } from '@/components/ui/ActionRow';
import type { IconName } from '@/components/ui/Icon';
import { Sheet } from '@/components/ui/Sheet';
import type { Track } from '@/domain/models';
import { goBack } from '@/lib/go-back';
import { artistName } from '@/lib/words';
import { shareTrack } from '@/services/sharing.service';
import { askToConfirm } from '@/stores/app/dialog';
import { libraryStore } from '@/stores/app/library';
import { noticesStore } from '@/stores/app/notices';
import { playerStore } from '@/stores/app/player';
import { space } from '@/theme';
import { EngineError } from '@deck-engine/engine-error';

interface TrackActionsSheetProps {
  track: Track;
}

interface Action {
  label: string;
  icon: IconName;
  destructive?: boolean;
  run: (track: Track) => void | Promise<void>;
}

const { inform, fail } = noticesStore.getState();

function playNext(track: Track): void {
  playerStore.getState().playNext(track.id);
  inform('Playing next');
  goBack();
}

function addToQueue(track: Track): void {
  playerStore.getState().addToQueue(track.id);
  inform('Added to the queue');
  goBack();
}

// This sheet stays open, since iOS would dismiss the share sheet along with it.
async function share(track: Track): Promise<void> {
  try {
    await shareTrack(track);
  } catch (error) {
    fail(error instanceof EngineError ? error.message : 'The track could not be shared');
  }
}

async function deleteAfterAsking(track: Track): Promise<void> {
  const agreed = await askToConfirm({
    title: `Delete “${track.title}”?`,
    message:
      'It leaves your library, lists and queue, with its cues and loop. Your original file is not touched.',
    confirmLabel: 'Delete',
    destructive: true,
  });
  if (!agreed) return;
  goBack();
  await libraryStore.getState().deleteTrack(track.id);
}

const ACTIONS: Action[] = [
  { label: 'Play next', icon: 'play-skip-forward-outline', run: playNext },
  { label: 'Add to queue', icon: 'list-outline', run: addToQueue },
  {
    label: 'Add to playlist',
    icon: 'albums-outline',
    run: ({ id }) => router.replace(`/track/${id}/add-to-list`),
  },
  { label: 'Edit', icon: 'create-outline', run: ({ id }) => router.replace(`/track/${id}/edit`) },
  { label: 'Share', icon: 'share-outline', run: share },
  { label: 'Delete', icon: 'trash-outline', destructive: true, run: deleteAfterAsking },
];

export function TrackActionsSheet({ track }: TrackActionsSheetProps): ReactElement {
  return (
    <Sheet
      title={track.title}
      subtitle={artistName(track)}
      leading={<TrackArtwork track={track} size={60} />}
    >
      <View style={styles.actions}>
        {ACTIONS.map(({ run, ...row }) => (
          <ActionRow key={row.label} {...row} onPress={() => void run(track)} />
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  actions: { gap: space.xs + space.xxs },
});
