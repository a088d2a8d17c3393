import { launchImageLibraryAsync, requestMediaLibraryPermissionsAsync } from 'expo-image-picker';
import { Platform } from 'react-native';
import { UserError } from '@/domain/user-error';
import { makeArtwork, takeBytes } from './artwork.service';

/** Lets the user choose a photo, and gives it as artwork. Null if they leave the picker. */
export async function pickArtwork(): Promise<Uint8Array | null> {
  // Android's picker needs no permission, and asking would mean access to all shared storage.
  if (Platform.OS === 'ios' && !(await requestMediaLibraryPermissionsAsync()).granted) {
    throw new UserError(
      'Access to your photos is turned off, so the artwork is unchanged. ' +
        'You can allow it in the Settings app.',
    );
  }
  const { assets } = await launchImageLibraryAsync({ mediaTypes: ['images'] });
  return assets?.[0] ? makeArtwork(await takeBytes(assets[0].uri)) : null;
}
