import type { ReactElement, ReactNode } from 'react';

import { ReorderableList } from '@/components/reorder/ReorderableList';
import { TrackRow } from '@/components/track/TrackRow';
import { IconButton } from '@/components/ui/IconButton';
import type { PlaylistEntry, Track } from '@/domain/models';
import { useLibrary } from '@/stores/app/library';

interface EntryListProps {
  label: string;
  entries: readonly PlaylistEntry[];
  /** The entry that is on the Deck. */
  currentId?: string | null;
  /** Takes the place of a row's Remove button. */
  renderControl?: ((entry: PlaylistEntry, track: Track) => ReactNode) | undefined;
  onPlay: (entry: PlaylistEntry, index: number) => void;
  onMove: (entryId: string, toIndex: number) => void;
  onRemove: (entryId: string) => void;
}

/** The tracks of the queue or of a list, to play, reorder and remove. */
export function EntryList({
  label,
  entries,
  currentId = null,
  renderControl,
  onPlay,
  onMove,
  onRemove,
}: EntryListProps): ReactElement {
  const byId = useLibrary((library) => library.byId);

  function renderRow(index: number, handle: ReactNode): ReactNode {
    const entry = entries[index];
    const track = entry && byId.get(entry.trackId);
    if (!track) return null;
    const control = renderControl?.(entry, track) ?? (
      <IconButton
        icon="close"
        look="bare"
        size={40}
        label={`Remove ${track.title}`}
        onPress={() => onRemove(entry.id)}
      />
    );
    return (
      <TrackRow
        track={track}
        current={entry.id === currentId}
        onPress={() => onPlay(entry, index)}
        trailing={
          <>
            {control}
            {handle}
          </>
        }
      />
    );
  }

  return (
    <ReorderableList
      label={label}
      items={entries}
      nameOf={(entry) => byId.get(entry.trackId)?.title ?? ''}
      renderRow={renderRow}
      onMove={onMove}
      onRemove={onRemove}
    />
  );
}
