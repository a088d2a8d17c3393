import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { TransitionSlider } from '@/components/mixing/TransitionSlider';
import { Button } from '@/components/ui/Button';
import { SettingsRow } from '@/components/ui/SettingsRow';
import { Sheet } from '@/components/ui/Sheet';
import type { PlaylistEntry } from '@/domain/models';
import { useLibrary } from '@/stores/app/library';
import { playlistsStore } from '@/stores/app/playlists';
import { useSettings } from '@/stores/app/settings';

interface TransitionSheetProps {
  listId: string;
  entry: PlaylistEntry;
}

const { removeEntry, setTransition } = playlistsStore.getState();

/** One row of a Mix List: how long the mix out of it lasts. */
export function TransitionSheet({ listId, entry }: TransitionSheetProps): ReactElement {
  const { id: entryId, transitionSec: ownSeconds } = entry;
  const track = useLibrary(({ byId }) => byId.get(entry.trackId));
  const defaultSeconds = useSettings(({ settings }) => settings.defaultTransitionSec);
  const seconds = ownSeconds ?? defaultSeconds;

  return (
    <Sheet
      title="Transition"
      subtitle={track?.title}
      footer={
        <>
          <Button
            compact
            label="Remove from list"
            look="danger"
            onPress={() => void removeEntry(listId, entryId)}
            style={styles.button}
          />
          <Button
            compact
            label="Use default"
            disabled={ownSeconds === null}
            onPress={() => void setTransition(listId, entryId, null)}
            style={styles.button}
          />
        </>
      }
    >
      <SettingsRow
        icon="timer-outline"
        title="Transition length"
        hint={ownSeconds === null ? 'The default from Settings' : 'For the mix out of this track'}
        value={`${seconds} s`}
      >
        <TransitionSlider
          label="Transition length"
          seconds={seconds}
          onChange={(chosen) => void setTransition(listId, entryId, chosen)}
        />
      </SettingsRow>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1 },
});
