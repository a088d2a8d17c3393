import { describe, test } from 'vitest';

import { tone } from '../../../scripts/lib/synth-music';
import { EngineError } from '../src/engine-error';
import { CONTRACT, CONTRACT_TRACK_MS } from './support/contract';
import { createLiveDeck } from './support/live-deck';
import { createStandInEngine } from './support/stand-in-engine';

const uris = { first: 'first', second: 'second', corrupt: 'corrupt', missing: 'missing' };
const track = tone({ hz: 440, seconds: CONTRACT_TRACK_MS / 1000 });

function open(uri) {
  if (uri === uris.corrupt) throw new EngineError('unsupported');
  if (uri === uris.missing) throw new EngineError('not-found');
  return track;
}

describe('the real engine', () => {
  test.each(Object.entries(CONTRACT))('%s', async (_, holds) => {
    const { engine, advance } = await createLiveDeck(open);
    await holds({ engine, uris, advance: async (ms) => void advance(ms) });
  });
});

describe('the stand-in', () => {
  test.each(Object.entries(CONTRACT))('%s', async (_, holds) => {
    const engine = createStandInEngine(() => CONTRACT_TRACK_MS);
    await holds({ engine, uris, advance: async (ms) => engine.advance(ms) });
  });
});
