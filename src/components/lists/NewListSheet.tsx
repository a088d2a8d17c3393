import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { Controller, useForm, useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { TextField } from '@/components/ui/TextField';
import type { PlaylistKind } from '@/domain/models';
import { KIND_NAMES, type NewList, newListSchema } from '@/domain/playlist';
import { messageFor } from '@/domain/user-error';
import { goBack } from '@/lib/go-back';
import { noticesStore } from '@/stores/app/notices';
import { playlistsStore, usePlaylists } from '@/stores/app/playlists';

interface NewListSheetProps {
  kind: PlaylistKind;
  /** The track that the list starts with. */
  trackId: string | undefined;
}

export function NewListSheet({ kind, trackId }: NewListSheetProps): ReactElement {
  const lists = usePlaylists((state) => state.lists);
  const { control, formState, handleSubmit, setError } = useForm<NewList>({
    defaultValues: { kind, name: '' },
    resolver: zodResolver(newListSchema(lists)),
  });

  const submit = handleSubmit(async (list) => {
    try {
      await playlistsStore.getState().create(list, trackId);
    } catch (error) {
      return setError('name', { message: messageFor(error, 'The list could not be saved') });
    }
    if (trackId) noticesStore.getState().inform(`Added to “${list.name}”`);
    goBack();
  });

  const isNamed = useWatch({ control, name: 'name' }).trim() !== '';
  const unsaved = {
    title: `Discard this ${KIND_NAMES[kind]}?`,
    message: 'It has not been created yet.',
  };

  return (
    <Sheet
      title={`New ${KIND_NAMES[kind]}`}
      unsaved={isNamed ? unsaved : null}
      footer={
        <Button
          label="Create"
          look="primary"
          busy={formState.isSubmitting}
          onPress={() => void submit()}
          style={styles.button}
        />
      }
    >
      <Controller
        control={control}
        name="name"
        render={({ field, fieldState }) => (
          <TextField
            autoFocus
            ref={field.ref}
            label="Name"
            value={field.value}
            error={fieldState.error?.message}
            returnKeyType="done"
            submitBehavior="submit"
            onChangeText={field.onChange}
            onSubmitEditing={() => void submit()}
          />
        )}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1 },
});
