import type { ComponentProps, ReactElement } from 'react';
import { Controller, type Control } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { TextField } from '@/components/ui/TextField';
import type { Track } from '@/domain/models';
import type { TrackEdit, TrackForm } from '@/domain/track-edit';
import { titleFromFileName } from '@/domain/track-text';
import { space } from '@/theme';

interface TrackFieldsProps {
  track: Track;
  control: Control<TrackForm, unknown, TrackEdit>;
  onSubmit: () => void;
}

export function TrackFields({ track, control, onSubmit }: TrackFieldsProps): ReactElement {
  const noResult = track.analysisState === 'pending' ? 'Not analysed yet' : 'None detected';
  const detected = (value?: string | null): string => (value ? `Detected: ${value}` : noResult);

  const field = (name: keyof TrackForm, props: ComponentProps<typeof TextField>): ReactElement => (
    <Controller
      name={name}
      control={control}
      render={({ field: { ref, value, onChange, onBlur }, fieldState }) => (
        <TextField
          ref={ref}
          value={value}
          onChangeText={onChange}
          onBlur={onBlur}
          onSubmitEditing={props.multiline ? undefined : onSubmit}
          error={fieldState.error?.message}
          autoComplete="off"
          autoCorrect={false}
          {...props}
        />
      )}
    />
  );

  return (
    <>
      {field('title', { label: 'Title', placeholder: titleFromFileName(track.originalName) })}
      {field('artist', { label: 'Artist' })}
      {field('album', { label: 'Album' })}
      <View style={styles.pair}>
        {field('genre', { label: 'Genre', style: styles.half })}
        {field('year', { label: 'Year', inputMode: 'numeric', style: styles.half })}
      </View>
      <View style={styles.pair}>
        {field('bpmOverride', {
          label: 'BPM override',
          inputMode: 'decimal',
          hint: detected(track.bpmDetected?.toFixed(1).replace(/\.0$/, '')),
          style: styles.half,
        })}
        {field('keyOverride', {
          label: 'Key override',
          placeholder: '8A or Am',
          hint: detected(track.keyDetected),
          style: styles.half,
        })}
      </View>
      {field('lyrics', { label: 'Lyrics', multiline: true })}
    </>
  );
}

const styles = StyleSheet.create({
  pair: { flexDirection: 'row', gap: space.md },
  half: { flex: 1 },
});
