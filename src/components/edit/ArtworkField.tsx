import { Image } from 'expo-image';
import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { TrackArtwork } from '@/components/track/TrackArtwork';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import type { Track } from '@/domain/models';
import { messageFor } from '@/domain/user-error';
import { pickArtwork } from '@/services/photos.service';
import type { ArtworkChange } from '@/stores/library.store';
import { colors, radii, sizes, space } from '@/theme';

interface ArtworkFieldProps {
  track: Track;
  value: ArtworkChange;
  onChange: (value: ArtworkChange) => void;
}

const PREVIEW_SIZE = 2 * sizes.touch + space.sm;

const dataUrlOf = (jpeg: Uint8Array): string =>
  `data:image/jpeg;base64,${btoa(Array.from(jpeg, (byte) => String.fromCharCode(byte)).join(''))}`;

/** A new picture stays in memory until Save, so Cancel has nothing to clear away. */
export function ArtworkField({ track, value, onChange }: ArtworkFieldProps): ReactElement {
  const [error, setError] = useState<string | null>(null);
  const previewUrl = useMemo(() => value && dataUrlOf(value), [value]);
  const keptUri = value === undefined ? track.artworkUri : null;

  function change(next: ArtworkChange): void {
    setError(null);
    onChange(next);
  }

  function choose(): void {
    pickArtwork().then(
      (jpeg) => jpeg && change(jpeg),
      (cause) => setError(messageFor(cause, 'That picture could not be read. Try a JPEG or PNG.')),
    );
  }

  return (
    <View style={styles.field}>
      <View style={styles.row}>
        {previewUrl ? (
          <Image
            source={previewUrl}
            cachePolicy="none"
            accessibilityLabel="New artwork"
            style={styles.preview}
          />
        ) : (
          <TrackArtwork
            track={{ id: track.id, artworkUri: keptUri }}
            size={PREVIEW_SIZE}
            radius={radii.lg}
          />
        )}
        <View style={styles.buttons}>
          <Button label="Choose artwork" icon="image-outline" compact onPress={choose} />
          <Button
            label="Remove artwork"
            icon="trash-outline"
            compact
            disabled={!previewUrl && !keptUri}
            onPress={() => change(track.artworkUri ? null : undefined)}
          />
        </View>
      </View>
      {error ? (
        <Text role="alert" aria-live="polite" variant="caption" color={colors.dangerText}>
          {error}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: space.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.lg },
  preview: { width: PREVIEW_SIZE, height: PREVIEW_SIZE, borderRadius: radii.lg },
  buttons: { flex: 1, gap: space.sm },
});
