import { useState, type ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { SettingsRow } from '@/components/ui/SettingsRow';
import { storageUsedBytes } from '@/domain/track';
import { countTracks, formatBytes } from '@/lib/words';
import { askToConfirm } from '@/stores/app/dialog';
import { libraryStore, useLibrary } from '@/stores/app/library';

export function StorageSettings(): ReactElement {
  const count = useLibrary((state) => state.tracks.length);
  const usedBytes = useLibrary((state) => storageUsedBytes(state.tracks));
  const [deleting, setDeleting] = useState(false);

  async function deleteAll(): Promise<void> {
    const agreed = await askToConfirm({
      title: 'Delete all music?',
      message: `This removes ${countTracks(count)} from the app, with all cues, loops and edits, and empties your lists. Your original files are not touched.`,
      confirmLabel: 'Delete',
      destructive: true,
    });
    if (!agreed) return;
    setDeleting(true);
    await libraryStore.getState().deleteAll();
    setDeleting(false);
  }

  return (
    <>
      <SettingsRow
        icon="server-outline"
        title="Storage used"
        hint={countTracks(count)}
        value={formatBytes(usedBytes)}
      />
      <Button
        label="Delete all music"
        icon="trash-outline"
        look="danger"
        disabled={count === 0}
        busy={deleting}
        onPress={() => void deleteAll()}
      />
    </>
  );
}
