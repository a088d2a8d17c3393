import { describe, expect, it, vi } from 'vitest';

import { createDeckViewStore } from '@/stores/deck-view.store';

function setUp() {
  const engine = { setSlip: vi.fn() };
  return { engine, view: createDeckViewStore({ engine }) };
}

describe("the Deck's view", () => {
  it('starts in Seek on the waveform with Slip off', () => {
    expect(setUp().view.getState()).toMatchObject({
      mode: 'seek',
      surface: 'waveform',
      slip: false,
    });
  });

  it('switches Slip in the engine too', () => {
    const { engine, view } = setUp();
    view.getState().toggleSlip();
    view.getState().toggleSlip();
    expect(engine.setSlip.mock.calls).toEqual([[true], [false]]);
  });

  it('folds the panel to make room for the turntable', () => {
    const { view } = setUp();
    view.getState().setPanelFolded(false);
    view.getState().setSurface('turntable');
    expect(view.getState().panelFolded).toBe(true);
  });
});
