import { describe, expect, it } from 'vitest';

import { deckLayout, MIN_DECK_HEIGHT, type DeckLayout } from '@/domain/deck-layout';

const ROOMS = [288, 328, 358, 398].flatMap((width) =>
  Array.from({ length: 400 }, (_, extra) => ({ width, height: MIN_DECK_HEIGHT + extra })),
);

function usedHeight(layout: DeckLayout) {
  const { summary, turntable, card, pads, transport, panel, showsActions, gap } = layout;
  const bands = [48, summary, turntable, card, pads, transport, panel, showsActions ? 48 : 0];
  return bands.filter(Boolean).reduce((total, band) => total + band + gap, -gap);
}

describe("the Deck's layout", () => {
  it.each(['seek', 'scratch', 'turntable'] as const)('fits every phone in %s', (arrangement) => {
    for (const room of ROOMS) {
      for (const folded of [true, false]) {
        const layout = deckLayout(room, arrangement, folded);
        expect(usedHeight(layout)).toBeLessThanOrEqual(room.height);
        expect(layout.turntable).toBeLessThanOrEqual(room.width);
        expect(Math.max(layout.card, layout.turntable)).toBeGreaterThanOrEqual(140);
        expect(layout.panel).toBeGreaterThanOrEqual(folded && layout.panelFolds ? 48 : 116);
      }
    }
  });

  it('leaves the waveform card 174 dp on the smallest screen', () => {
    for (const room of ROOMS)
      expect(deckLayout(room, 'seek', true).card).toBeGreaterThanOrEqual(174);
  });

  it('keeps the waveform card in place when the mode changes', () => {
    for (const room of ROOMS) {
      const { summary, gap, card } = deckLayout(room, 'seek', true);
      expect(deckLayout(room, 'scratch', true)).toMatchObject({ summary, gap, card });
      expect(deckLayout(room, 'scratch', false)).toMatchObject({ summary, gap, card });
    }
  });
});
