/** Shares the Deck's height among its bands, so that it never scrolls. Everything is in dp. */

/** Below this the bands cannot all be touched, and the Deck scrolls after all. */
export const MIN_DECK_HEIGHT = 530;

/** The header and the row of actions: one touch target. */
const ROW = 48;
const TALL_PANEL = 198;
const SHORT_PANEL = 116;
const FOLDED_PANEL = 50;
const ROOMY_FROM = 730;
const TALL_PANEL_FROM = 680;
/** On a shorter screen the summary is one line, which leaves the waveform room for a thumb. */
const TWO_LINE_SUMMARY_FROM = 590;
/** The least width of the Cut and Slip pads when they stand beside the turntable. */
const PAD_COLUMN = 88;

const ROOMY = {
  gap: 12,
  summary: 116,
  summaryForm: 'large',
  strip: 104,
  pads: 56,
  transport: 68,
} as const;
const TIGHT = {
  gap: 8,
  summary: 80,
  summaryForm: 'small',
  strip: 76,
  pads: 48,
  transport: 56,
} as const;
const ONE_LINE = { summary: ROW, summaryForm: 'line' } as const;

export type DeckArrangement = 'seek' | 'scratch' | 'turntable';

export type SummaryForm = 'large' | 'small' | 'line';

export interface DeckLayout {
  gap: number;
  summaryForm: SummaryForm;
  summary: number;
  /** The turntable's diameter, or 0. */
  turntable: number;
  card: number;
  pads: number;
  transport: number;
  panel: number;
  /** Whether the panel shares its room with the scratch surface, and so can fold to its tabs. */
  panelFolds: boolean;
  /** On a small screen the unfolded panel takes the place of the actions. */
  showsActions: boolean;
}

interface Room {
  width: number;
  height: number;
}

function waveformLayout({ height }: Room, scratching: boolean, folded: boolean): DeckLayout {
  const roomy = height >= ROOMY_FROM;
  const { gap, pads, transport, ...usual } = roomy ? ROOMY : TIGHT;
  const { summary, summaryForm } = height < TWO_LINE_SUMMARY_FROM ? ONE_LINE : usual;
  const seekPanel = height >= TALL_PANEL_FROM ? TALL_PANEL : SHORT_PANEL;
  // The pads take their room from the panel, so the card stays in place when the mode changes.
  const card = height - (2 * ROW + summary + transport + seekPanel + 5 * gap);
  const panel = scratching ? seekPanel - pads - gap : seekPanel;
  const panelFolds = panel < SHORT_PANEL;
  const showsActions = !panelFolds || folded;
  return {
    gap,
    summary,
    summaryForm,
    turntable: 0,
    card,
    pads: scratching ? pads : 0,
    transport,
    panel: showsActions ? panel : panel + ROW + gap,
    panelFolds,
    showsActions,
  };
}

function turntableLayout({ width, height }: Room, folded: boolean): DeckLayout {
  const roomy = height >= ROOMY_FROM;
  const { gap, strip, pads, transport } = roomy ? ROOMY : TIGHT;
  const panel = folded ? FOLDED_PANEL : SHORT_PANEL + (roomy ? gap : 0);
  const showsActions = roomy || folded;
  const bands = [ROW, ROW, strip, transport, panel, roomy ? pads : 0, showsActions ? ROW : 0];
  const left = bands.reduce((rest, band) => (band > 0 ? rest - band - gap : rest), height);
  return {
    gap,
    ...ONE_LINE,
    turntable: Math.min(left, roomy ? width : width - PAD_COLUMN - gap),
    card: strip,
    // A small screen has width to spare beside the turntable, and no height under it.
    pads: roomy ? pads : 0,
    transport,
    panel,
    panelFolds: true,
    showsActions,
  };
}

export function deckLayout(room: Room, arrangement: DeckArrangement, folded: boolean): DeckLayout {
  return arrangement === 'turntable'
    ? turntableLayout(room, folded)
    : waveformLayout(room, arrangement === 'scratch', folded);
}
