import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import {
  advanceTo,
  currentItem,
  EMPTY_QUEUE,
  enqueue,
  moveUpcoming,
  neighbour,
  promote,
  removeItems,
  shuffleOff,
  shuffleOn,
  startQueue,
  upcomingItems,
} from '@/domain/queue';

const item = (id, trackId = id) => ({ id, trackId, transitionSec: null, source: 'list' });
const ids = (items) => items.map(({ id }) => id);
const anything = () => true;
const reverse = () => 0;
const queueOf = (letters, startIndex = 0) =>
  startQueue(
    [...letters].map((letter) => item(letter)),
    startIndex,
    { shuffle: false, userOrdered: false },
    Math.random,
  );
const spelled = (queue) => ids(queue.items).join('');

const randoms = fc
  .array(fc.double({ min: 0, max: 1, maxExcluded: true, noNaN: true }), { minLength: 1 })
  .map((values) => () => {
    let drawn = 0;
    return () => values[drawn++ % values.length];
  });

// Few tracks and many items, so that most tracks are queued more than once.
const trackIds = fc.constantFrom('x', 'y', 'z');
const queues = fc
  .tuple(fc.array(trackIds, { minLength: 1, maxLength: 12 }), fc.nat(), fc.boolean(), randoms)
  .map(([tracks, start, shuffle, random]) =>
    startQueue(
      tracks.map((trackId, index) => item(`first-${index}`, trackId)),
      start % tracks.length,
      { shuffle, userOrdered: false },
      random(),
    ),
  );
const edits = fc.record({
  kind: fc.constantFrom('next', 'last', 'move', 'remove', 'delete', 'step', 'on', 'off', 'pick'),
  trackId: trackIds,
  from: fc.nat(),
  to: fc.integer({ min: -2, max: 20 }),
  random: randoms,
});

describe('any run of edits', () => {
  it('never loses, repeats or mis-marks an item, shuffled or not', () => {
    fc.assert(
      fc.property(queues, fc.array(edits, { maxLength: 30 }), (first, steps) => {
        let queue = first;
        const expected = new Map(first.items.map(({ id, trackId }) => [id, trackId]));
        steps.forEach(({ kind, trackId, from, to, random }, step) => {
          const before = queue;
          const target = queue.items[from % queue.items.length]?.id ?? 'none';
          if (kind === 'next' || kind === 'last') {
            queue = enqueue(queue, item(`added-${step}`, trackId), kind);
            expected.set(`added-${step}`, trackId);
          } else if (kind === 'remove' || kind === 'delete') {
            const goes = (each) =>
              kind === 'remove' ? each.id === target : each.trackId === trackId;
            queue = removeItems(queue, goes, 'off');
            before.items.filter(goes).forEach(({ id }) => expected.delete(id));
          } else if (kind === 'move') queue = moveUpcoming(queue, target, to);
          else if (kind === 'pick') queue = promote(queue, target);
          else if (kind === 'step') queue = advanceTo(queue, target, anything);
          else queue = kind === 'on' ? shuffleOn(queue, random()) : shuffleOff(queue);

          for (const order of [queue, shuffleOff(queue)]) {
            expect(order.items).toHaveLength(expected.size);
            expect(new Map(order.items.map((each) => [each.id, each.trackId]))).toEqual(expected);
          }
          expect(currentItem(queue) === null).toBe(expected.size === 0);
          if (kind !== 'step' && expected.has(before.currentId)) {
            expect(queue.currentId).toBe(before.currentId);
          }
        });
      }),
    );
  });
});

describe('shuffle', () => {
  it('keeps what has played and the current track, and is undone by turning it off', () => {
    fc.assert(
      fc.property(queues.map(shuffleOff), randoms, (queue, random) => {
        const mixed = shuffleOn(queue, random());
        const kept = queue.items.length - upcomingItems(queue).length;
        expect(mixed.items.slice(0, kept)).toEqual(queue.items.slice(0, kept));
        expect(shuffleOff(mixed)).toEqual(queue);
      }),
    );
  });

  it('gives every order of the upcoming tracks its chance', () => {
    const orders = new Set();
    for (const first of [0, 0.4, 0.9]) {
      for (const second of [0, 0.9]) {
        const draws = [first, second];
        orders.add(spelled(shuffleOn(queueOf('abcd'), () => draws.shift())));
      }
    }
    expect(orders.size).toBe(6);
  });

  it('plays the tapped track first and then all the others', () => {
    const items = [...'abcd'].map((letter) => item(letter));
    const queue = startQueue(items, 2, { shuffle: true, userOrdered: false }, reverse);
    expect(queue.currentId).toBe('c');
    expect(ids(upcomingItems(queue)).sort()).toEqual(['a', 'b', 'd']);
    expect(spelled(shuffleOff(queue))).toBe('abcd');
  });

  it('keeps the edits made meanwhile when it is turned off', () => {
    let queue = shuffleOn(queueOf('abcde'), reverse);
    queue = enqueue(enqueue(queue, item('N'), 'next'), item('L'), 'last');
    queue = removeItems(queue, ({ id }) => id === 'c', 'off');
    queue = moveUpcoming(queue, 'e', 0);
    expect(spelled(shuffleOff(queue))).toBe('aeNbdL');
  });
});

describe('a track that ends during a reorder', () => {
  it('leaves every other upcoming track still to play, in the new order', () => {
    fc.assert(
      fc.property(queues, fc.nat(), fc.nat(12), fc.boolean(), (queue, from, to, endsFirst) => {
        const upcoming = ids(upcomingItems(queue));
        fc.pre(upcoming.length > 0);
        const [opened, dragged] = [upcoming[0], upcoming[from % upcoming.length]];
        const after = endsFirst
          ? moveUpcoming(advanceTo(queue, opened, anything), dragged, to)
          : advanceTo(moveUpcoming(queue, dragged, to), opened, anything);
        const undragged = (list) => list.filter((id) => id !== dragged);
        expect(after.currentId).toBe(opened);
        expect(ids(upcomingItems(after)).sort()).toEqual(upcoming.slice(1).sort());
        expect(undragged(ids(upcomingItems(after)))).toEqual(undragged(upcoming.slice(1)));
      }),
    );
  });
});

describe('the next and previous track', () => {
  it('stop at the ends, and wrap only under repeat-all', () => {
    expect(neighbour(queueOf('abc', 2), 1, 'off', anything)).toBeNull();
    expect(neighbour(queueOf('abc', 2), 1, 'all', anything).id).toBe('a');
    expect(neighbour(queueOf('abc', 0), -1, 'one', anything)).toBeNull();
    expect(neighbour(queueOf('abc', 0), -1, 'all', anything).id).toBe('c');
    expect(neighbour(queueOf('abc', 0), 1, 'one', anything).id).toBe('b');
  });

  it('pass over missing files, and are none when all are missing', () => {
    expect(neighbour(queueOf('abc'), 1, 'off', ({ id }) => id !== 'b').id).toBe('c');
    expect(neighbour(queueOf('abc'), 1, 'all', () => false)).toBeNull();
    expect(neighbour(EMPTY_QUEUE, 1, 'all', anything)).toBeNull();
  });
});

describe('removing the current track', () => {
  const without = (queue, repeat) => removeItems(queue, ({ id }) => id === queue.currentId, repeat);

  it('puts the one that follows in its place', () => {
    expect(without(queueOf('abc', 1), 'off').currentId).toBe('c');
    expect(without(queueOf('abc', 2), 'all').currentId).toBe('a');
  });

  it('falls back on the last one, or on none', () => {
    expect(without(queueOf('abc', 2), 'off').currentId).toBe('b');
    expect(without(queueOf('a'), 'all').currentId).toBeNull();
  });
});

it('counts the order as the user’s after an addition or a move, but not after a pick by key', () => {
  const queue = queueOf('abc');
  expect(enqueue(queue, item('d'), 'last').userOrdered).toBe(true);
  expect(moveUpcoming(queue, 'c', 0).userOrdered).toBe(true);
  expect(promote(queue, 'c').userOrdered).toBe(false);
  expect(upcomingItems(promote(queue, 'c'))[0]).toMatchObject({ id: 'c', source: 'automix' });
});
