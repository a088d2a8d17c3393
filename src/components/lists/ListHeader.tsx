import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import type { Track } from '@/domain/models';
import { KIND_NAMES, listAsText, type TrackList } from '@/domain/playlist';
import { goBack } from '@/lib/go-back';
import { summariseTracks } from '@/lib/words';
import { shareText } from '@/services/sharing.service';
import { askToConfirm } from '@/stores/app/dialog';
import { noticesStore } from '@/stores/app/notices';
import { playlistsStore } from '@/stores/app/playlists';
import { colors, sizes, space } from '@/theme';

interface ListHeaderProps {
  list: TrackList;
  tracks: readonly Track[];
  onAddTracks: () => void;
}

const { inform, fail } = noticesStore.getState();

async function share(list: TrackList, tracks: readonly Track[]): Promise<void> {
  try {
    if ((await shareText(listAsText(list.name, tracks))) === 'copied') {
      inform('Titles copied to the clipboard');
    }
  } catch {
    fail('The list could not be shared');
  }
}

async function deleteAfterAsking(list: TrackList): Promise<void> {
  const agreed = await askToConfirm({
    title: `Delete “${list.name}”?`,
    message: 'Its tracks stay in your library.',
    confirmLabel: 'Delete',
    destructive: true,
  });
  if (agreed) await playlistsStore.getState().deleteList(list.id);
}

/** The name has a line of its own under the buttons, since it can be 60 characters long. */
export function ListHeader({ list, tracks, onAddTracks }: ListHeaderProps): ReactElement {
  const insets = useSafeAreaInsets();
  const kindName = KIND_NAMES[list.kind];
  return (
    <View style={[styles.header, { marginTop: insets.top + space.sm }]}>
      <View style={styles.buttons}>
        <IconButton icon="chevron-back" label="Back" onPress={goBack} style={styles.back} />
        {tracks.length > 0 && (
          <>
            <IconButton icon="add" label="Add tracks" onPress={onAddTracks} />
            <IconButton
              icon="share-outline"
              label="Share"
              onPress={() => void share(list, tracks)}
            />
          </>
        )}
        <IconButton
          icon="trash-outline"
          label={`Delete ${kindName}`}
          onPress={() => void deleteAfterAsking(list)}
        />
      </View>
      <View style={styles.words}>
        <Text role="heading" variant="title" numberOfLines={2}>
          {list.name}
        </Text>
        <Text variant="caption" color={colors.textSoft} numberOfLines={1}>
          {tracks.length > 0 ? summariseTracks(tracks) : `Empty ${kindName}`}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: space.sm, marginBottom: space.md, paddingHorizontal: sizes.gutter },
  buttons: { flexDirection: 'row', gap: space.xs },
  back: { marginRight: 'auto' },
  words: { paddingLeft: space.xxs },
});
