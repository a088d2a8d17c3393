import { deckGestures } from '@deck-engine/index';
import { makeMutable } from 'react-native-reanimated';

/** Everything that holds the sound off. It comes back when the last one lets go. */
export const cutHolders = makeMutable<string[]>([]);

/** Call it on the UI thread. */
export function holdCut(holder: string, held: boolean): void {
  'worklet';
  const before = cutHolders.get();
  const after = before.filter((other) => other !== holder).concat(held ? [holder] : []);
  cutHolders.set(after);
  const isCut = after.length > 0;
  if (isCut !== before.length > 0) deckGestures.setCut(isCut);
}
