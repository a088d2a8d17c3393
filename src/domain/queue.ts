/** The play queue. Items are known by their own id, so one track can be queued twice. */
import type { QueueItem, RepeatMode } from './models';
import { moved, shuffled } from './reorder';

export interface Queue {
  /** In the order of play: those played, the current one, then those upcoming. */
  items: readonly QueueItem[];
  /** Null only when there are no items. */
  currentId: string | null;
  /** The order that turning shuffle off restores; null while shuffle is off. */
  unshuffledIds: readonly string[] | null;
  /** The user chose this order, so Auto Mix keeps to it. */
  userOrdered: boolean;
}

export const EMPTY_QUEUE: Queue = {
  items: [],
  currentId: null,
  unshuffledIds: null,
  userOrdered: false,
};

export type ItemFilter = (item: QueueItem) => boolean;

const NEXT_REPEAT: Record<RepeatMode, RepeatMode> = { off: 'all', all: 'one', one: 'off' };
export const nextRepeatMode = (mode: RepeatMode): RepeatMode => NEXT_REPEAT[mode];

const indexOf = (queue: Queue, id: string | null): number =>
  queue.items.findIndex((item) => item.id === id);

const idsOf = (items: readonly QueueItem[]): string[] => items.map((item) => item.id);

function insertedAfter<T>(list: readonly T[], index: number, element: T): T[] {
  return [...list.slice(0, index + 1), element, ...list.slice(index + 1)];
}

export function currentItem(queue: Queue): QueueItem | null {
  return queue.items[indexOf(queue, queue.currentId)] ?? null;
}

export function upcomingItems(queue: Queue): QueueItem[] {
  return queue.items.slice(indexOf(queue, queue.currentId) + 1);
}

/**
 * The nearest playable item after (1) or before (−1) the current one. Under repeat-all the search
 * goes once round the queue, so it can end on the current item itself.
 */
export function neighbour(
  queue: Queue,
  direction: 1 | -1,
  repeat: RepeatMode,
  isPlayable: ItemFilter,
): QueueItem | null {
  const { length } = queue.items;
  const start = indexOf(queue, queue.currentId);
  for (let step = 1; step <= length; step++) {
    const index = start + step * direction;
    const item = queue.items[repeat === 'all' ? (index + length) % length : index];
    if (!item) return null;
    if (isPlayable(item)) return item;
  }
  return null;
}

/** A new queue that starts at one item. Shuffled, that item goes first and all others follow. */
export function startQueue(
  items: readonly QueueItem[],
  startIndex: number,
  options: { shuffle: boolean; userOrdered: boolean },
  random: () => number,
): Queue {
  const currentId = items[startIndex]?.id ?? null;
  const queue = { items, currentId, unshuffledIds: null, userOrdered: options.userOrdered };
  if (!options.shuffle) return queue;
  const startFirst = { ...queue, items: moved(items, startIndex, 0) };
  return { ...shuffleOn(startFirst, random), unshuffledIds: idsOf(items) };
}

export function shuffleOn(queue: Queue, random: () => number): Queue {
  const played = queue.items.slice(0, indexOf(queue, queue.currentId) + 1);
  return {
    ...queue,
    items: [...played, ...shuffled(upcomingItems(queue), random)],
    unshuffledIds: queue.unshuffledIds ?? idsOf(queue.items),
  };
}

export function shuffleOff(queue: Queue): Queue {
  if (!queue.unshuffledIds) return queue;
  const byId = new Map(queue.items.map((item) => [item.id, item]));
  const items = queue.unshuffledIds.flatMap((id) => byId.get(id) ?? []);
  return { ...queue, items, unshuffledIds: null };
}

/** Puts an item straight after the current one, or at the very end, in both orders. */
export function enqueue(queue: Queue, item: QueueItem, place: 'next' | 'last'): Queue {
  const { items, currentId, unshuffledIds } = queue;
  const after = (ids: readonly string[]): number =>
    place === 'next' && currentId !== null ? ids.indexOf(currentId) : ids.length - 1;
  return {
    items: insertedAfter(items, after(idsOf(items)), item),
    currentId: currentId ?? item.id,
    unshuffledIds: unshuffledIds && insertedAfter(unshuffledIds, after(unshuffledIds), item.id),
    userOrdered: true,
  };
}

/**
 * Moves an upcoming item to a place among the upcoming ones. An item that began to play while it
 * was dragged stays put. With shuffle off again, a moved item still follows the one it was put after.
 */
export function moveUpcoming(queue: Queue, id: string, toUpcomingIndex: number): Queue {
  const firstUpcoming = indexOf(queue, queue.currentId) + 1;
  const from = indexOf(queue, id);
  const to = Math.min(firstUpcoming + Math.max(0, toUpcomingIndex), queue.items.length - 1);
  if (from < firstUpcoming || from === to) return queue;
  const items = moved(queue.items, from, to);
  const others = queue.unshuffledIds?.filter((other) => other !== id);
  const leaderId = items[to - 1]?.id;
  const unshuffledIds = others
    ? insertedAfter(
        others,
        others.findIndex((other) => other === leaderId),
        id,
      )
    : null;
  return { ...queue, items, unshuffledIds, userOrdered: true };
}

/** Auto Mix's own pick goes next. It is no edit of the user's, so the queue stays open to more. */
export function promote(queue: Queue, id: string): Queue {
  const from = indexOf(queue, id);
  const to = indexOf(queue, queue.currentId) + 1;
  if (from <= to) return queue;
  const items = moved(queue.items, from, to);
  return {
    ...queue,
    items: items.map((item) => (item.id === id ? { ...item, source: 'automix' } : item)),
  };
}

/**
 * Records that the engine stepped to an item. The step can cross a reorder on its way: the items
 * that were put ahead of it in that moment then stay upcoming, and are not passed over.
 */
export function advanceTo(queue: Queue, id: string, isPlayable: ItemFilter): Queue {
  const from = indexOf(queue, id);
  if (from < 0) return queue;
  const due = indexOf(queue, neighbour(queue, 1, 'off', isPlayable)?.id ?? null);
  const items = due >= 0 && due < from ? moved(queue.items, from, due) : queue.items;
  return { ...queue, items, currentId: id };
}

/**
 * Drops items. If the current one goes, the one that would have followed takes its place, or the
 * last one when none would have.
 */
export function removeItems(queue: Queue, isRemoved: ItemFilter, repeat: RepeatMode): Queue {
  const isKept: ItemFilter = (item) => !isRemoved(item);
  const items = queue.items.filter(isKept);
  if (items.length === queue.items.length) return queue;
  const keptIds = new Set(idsOf(items));
  const current = currentItem(queue);
  const successor =
    current && isKept(current) ? current : (neighbour(queue, 1, repeat, isKept) ?? items.at(-1));
  return {
    ...queue,
    items,
    currentId: successor?.id ?? null,
    unshuffledIds: queue.unshuffledIds?.filter((id) => keptIds.has(id)) ?? null,
  };
}
