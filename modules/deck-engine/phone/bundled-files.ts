import { Asset } from 'expo-asset';

import blankArtwork from '../../../assets/blank-artwork.png';
import { EngineError } from '../src/engine-error';
import type { SfxId } from '../src/types';

/** In a release build this copies the file out of the app, if need be, and uses no network. */
async function localUri(module: number): Promise<string> {
  const asset = await Asset.fromModule(module).downloadAsync();
  return asset.localUri ?? asset.uri;
}

export const sfxUri = (_id: SfxId): Promise<string> => Promise.reject(new EngineError('not-found'));

export const blankArtworkUri = (): Promise<string> => localUri(blankArtwork);
