import { Asset } from 'expo-asset';

import blankArtwork from '../../../assets/blank-artwork.png';
import clap from '../../../assets/sfx/clap.wav';
import drop from '../../../assets/sfx/drop.wav';
import horn from '../../../assets/sfx/horn.wav';
import laser from '../../../assets/sfx/laser.wav';
import riser from '../../../assets/sfx/riser.wav';
import siren from '../../../assets/sfx/siren.wav';
import type { SfxId } from '../src/types';

const SFX_ASSETS: Record<SfxId, number> = { horn, siren, laser, drop, clap, riser };

/** In a release build this copies the file out of the app, if need be, and uses no network. */
async function localUri(module: number): Promise<string> {
  const asset = await Asset.fromModule(module).downloadAsync();
  return asset.localUri ?? asset.uri;
}

export const sfxUri = (id: SfxId): Promise<string> => localUri(SFX_ASSETS[id]);

export const blankArtworkUri = (): Promise<string> => localUri(blankArtwork);
