/** What Auto Mix and Mix Now decide: which track comes in, how it sounds, and for how long. */
import { areKeysCompatible } from './camelot';
import { deckBpm, deckKey, playbackRate, type Range } from './deck-state';
import type { DeckState, QueueItem, Settings, Track } from './models';
import { type Queue, upcomingItems } from './queue';
import { effectiveBpm } from './track';

export const TRANSITION_RANGE_SEC: Range = { min: 2, max: 32 };
const MAX_MATCH_PCT = 50;

/** A track as it is set up on the Deck. */
export interface Voice {
  track: Track;
  deck: DeckState;
  /** Its key lock was pressed since the app started, so it passes on to a track that mixes in. */
  passesKeyLock: boolean;
}

/** The incoming track under the outgoing one's key lock, unless it has a lock of its own. */
export function withPassedKeyLock(outgoing: Voice, incoming: Voice): Voice {
  if (!outgoing.passesKeyLock || incoming.deck.keyLocked) return incoming;
  const deck = { ...incoming.deck, keySemitones: outgoing.deck.keySemitones, keyLocked: true };
  return { ...incoming, deck, passesKeyLock: true };
}

function withMatchedTempo(outgoing: Voice, incoming: Voice): Voice {
  const heardBpm = deckBpm(outgoing.track, outgoing.deck);
  const ownBpm = effectiveBpm(incoming.track);
  if (incoming.deck.tempoLocked || heardBpm === null || ownBpm === null) return incoming;
  const tempoPct = (heardBpm / ownBpm - 1) * 100;
  if (Math.abs(tempoPct) > MAX_MATCH_PCT) return incoming;
  return { ...incoming, deck: { ...incoming.deck, tempoPct } };
}

/** How a track sounds when it comes in by a transition. */
export function mixedIn(outgoing: Voice, incoming: Voice, matchTempo: boolean): Voice {
  const keyed = withPassedKeyLock(outgoing, incoming);
  return matchTempo ? withMatchedTempo(outgoing, keyed) : keyed;
}

const playingSeconds = ({ track, deck }: Voice): number =>
  track.durationMs / 1000 / playbackRate(deck);

/** The outgoing row's own length or else the default, and at most half of the shorter track. */
export function transitionSeconds(
  outgoingItem: QueueItem,
  outgoing: Voice,
  incoming: Voice,
  settings: Pick<Settings, 'defaultTransitionSec'>,
): number {
  return Math.min(
    outgoingItem.transitionSec ?? settings.defaultTransitionSec,
    playingSeconds(outgoing) / 2,
    playingSeconds(incoming) / 2,
  );
}

/**
 * The first upcoming item that would be heard in the same key as the outgoing track or an adjacent
 * one. There is none in a queue that the user ordered. `voiceOf` gives null for what cannot play.
 */
export function pickByKey(
  queue: Queue,
  outgoing: Voice,
  voiceOf: (item: QueueItem) => Voice | null,
): QueueItem | null {
  const heardKey = deckKey(outgoing.track, outgoing.deck);
  if (queue.userOrdered || heardKey === null) return null;
  const isCompatible = (item: QueueItem): boolean => {
    const voice = voiceOf(item);
    const key = voice && deckKey(voice.track, withPassedKeyLock(outgoing, voice).deck);
    return key !== null && areKeysCompatible(heardKey, key);
  };
  return upcomingItems(queue).find(isCompatible) ?? null;
}
