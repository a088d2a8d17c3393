import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import type { Track } from '@/domain/models';
import { formOf, trackEditSchema, type TrackEdit } from '@/domain/track-edit';
import { messageFor } from '@/domain/user-error';
import { goBack } from '@/lib/go-back';
import { libraryStore } from '@/stores/app/library';
import { noticesStore } from '@/stores/app/notices';
import type { ArtworkChange } from '@/stores/library.store';
import { colors } from '@/theme';
import { ArtworkField } from './ArtworkField';
import { TrackFields } from './TrackFields';

interface EditTrackSheetProps {
  track: Track;
}

const UNSAVED = {
  title: 'Discard changes?',
  message: 'Your edits to this track have not been saved.',
};

const { editTrack, readLyrics } = libraryStore.getState();

export function EditTrackSheet({ track }: EditTrackSheetProps): ReactElement {
  const [artwork, setArtwork] = useState<ArtworkChange>();
  const [loadFailed, setLoadFailed] = useState(false);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(trackEditSchema(track.originalName)),
    defaultValues: async () =>
      formOf(
        track,
        await readLyrics(track.id).catch(() => {
          setLoadFailed(true);
          return null;
        }),
      ),
  });
  const { isDirty, isLoading, isSubmitting } = formState;
  // Saving a form that never got its lyrics would erase them.
  const isReady = !isLoading && !loadFailed;

  async function save(edit: TrackEdit): Promise<void> {
    try {
      await editTrack(track.id, edit, artwork);
      goBack();
    } catch (error) {
      const fallback = 'Your changes could not be saved. Check free space and try again.';
      noticesStore.getState().fail(messageFor(error, fallback));
    }
  }

  function submit(): void {
    if (!isSubmitting) void handleSubmit(save)();
  }

  return (
    <Sheet
      title="Edit Track"
      subtitle={track.originalName}
      unsaved={isDirty || artwork !== undefined ? UNSAVED : null}
      footer={
        <>
          <Button label="Cancel" disabled={isSubmitting} onPress={goBack} style={styles.button} />
          <Button
            label="Save"
            look="primary"
            busy={isSubmitting}
            disabled={!isReady}
            onPress={submit}
            style={styles.button}
          />
        </>
      }
    >
      {loadFailed && (
        <Text role="alert" color={colors.dangerText}>
          This track could not be read. Close this and try again.
        </Text>
      )}
      {isReady && (
        <>
          <ArtworkField track={track} value={artwork} onChange={setArtwork} />
          <TrackFields track={track} control={control} onSubmit={submit} />
        </>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1 },
});
