import type { PlaylistEntry, QueueItem } from '@/domain/models';
import {
  enqueue,
  type ItemFilter,
  moveUpcoming,
  removeItems,
  shuffleOff,
  shuffleOn,
  startQueue,
  upcomingItems,
} from '@/domain/queue';
import { newId } from '@/lib/id';
import { type PlayerContext, voiceOnDeck } from './context';
import type { Transport } from './transport';

/** A list's three buttons, or a tap on one of its rows. */
export type ListStart = 'in order' | 'shuffled' | 'auto mix' | { index: number };

export interface QueueActions {
  /** Replaces the queue with these tracks and plays the one at `startIndex`. */
  playTracks: (trackIds: readonly string[], startIndex: number) => void;
  /** Replaces the queue with these tracks, turns shuffle on and plays any of them. */
  shuffleTracks: (trackIds: readonly string[]) => void;
  /** Replaces the queue with a playlist or Mix List. Its items keep the entries' ids. */
  playList: (entries: readonly PlaylistEntry[], start: ListStart) => void;
  playNext: (trackId: string) => void;
  addToQueue: (trackId: string) => void;
  playItem: (itemId: string) => void;
  moveItem: (itemId: string, toUpcomingIndex: number) => void;
  removeItem: (itemId: string) => void;
  clearUpcoming: () => void;
  /** Follows a change to the Mix List row that an item came from, if it is queued. */
  setItemTransition: (itemId: string, transitionSec: number | null) => void;
  toggleShuffle: () => void;
}

function itemsOf(trackIds: readonly string[]): QueueItem[] {
  // One id for the lot: on a phone each new one is a call into native code.
  const batchId = newId();
  return trackIds.map((trackId, index) => ({
    id: `${batchId}/${index}`,
    trackId,
    transitionSec: null,
    source: 'list',
  }));
}

export function createQueueActions(context: PlayerContext, transport: Transport): QueueActions {
  const { library, random, get, update } = context;

  function replace(items: QueueItem[], start: ListStart, userOrdered: boolean): void {
    if (items.length === 0) return;
    const isTap = typeof start === 'object';
    const shuffle = isTap ? get().shuffle : start === 'shuffled';
    const index = isTap ? start.index : shuffle ? Math.floor(random() * items.length) : 0;
    const queue = startQueue(items, index, { shuffle, userOrdered }, random);
    const keyLockFrom = start === 'auto mix' ? voiceOnDeck(get()) : null;
    transport.open(queue, { playing: true, keyLockFrom });
    update({ unplayable: new Set(), ...(start === 'auto mix' && { autoMix: true }) });
  }

  function add(trackId: string, place: 'next' | 'last'): void {
    const item: QueueItem = { id: newId(), trackId, transitionSec: null, source: 'user' };
    const queue = enqueue(get().queue, item, place);
    if (queue.currentId === item.id) return transport.open(queue, { playing: false });
    const unplayable = new Set(get().unplayable);
    unplayable.delete(trackId);
    update({ queue, unplayable });
  }

  function remove(isRemoved: ItemFilter): void {
    const { queue: before, repeat, playing } = get();
    const queue = removeItems(before, isRemoved, repeat);
    if (queue.currentId === before.currentId) return update({ queue });
    const follows = repeat === 'all' || upcomingItems(before).some((item) => !isRemoved(item));
    transport.open(queue, { playing: playing && follows });
  }

  library.getState().onDeleted((trackIds) => {
    const { outgoingTrack } = get();
    remove((item) => trackIds.has(item.trackId));
    // A seek ends the transition, and with it the sound of the deleted track.
    if (outgoingTrack && trackIds.has(outgoingTrack.id)) transport.seek(transport.positionMs());
  });

  return {
    playTracks: (trackIds, index) => replace(itemsOf(trackIds), { index }, false),
    shuffleTracks: (trackIds) => replace(itemsOf(trackIds), 'shuffled', false),
    playList(entries, start) {
      const items = entries.map((entry): QueueItem => ({ ...entry, source: 'list' }));
      replace(items, start, true);
    },
    playNext: (trackId) => add(trackId, 'next'),
    addToQueue: (trackId) => add(trackId, 'last'),
    playItem(itemId) {
      const { queue } = get();
      if (queue.items.some((item) => item.id === itemId)) {
        transport.open({ ...queue, currentId: itemId }, { playing: true });
      }
    },
    moveItem: (itemId, toIndex) => update({ queue: moveUpcoming(get().queue, itemId, toIndex) }),
    removeItem: (itemId) => remove((item) => item.id === itemId),
    clearUpcoming() {
      const upcoming = new Set(upcomingItems(get().queue));
      remove((item) => upcoming.has(item));
    },
    setItemTransition(itemId, transitionSec) {
      const { queue } = get();
      if (!queue.items.some((item) => item.id === itemId)) return;
      const items = queue.items.map((item) =>
        item.id === itemId ? { ...item, transitionSec } : item,
      );
      update({ queue: { ...queue, items } });
    },
    toggleShuffle() {
      const { queue, shuffle } = get();
      update({ queue: shuffle ? shuffleOff(queue) : shuffleOn(queue, random) });
    },
  };
}
