import type { Strip } from '@/domain/seek-gesture';
import { sizes, space } from '@/theme';

export interface Size {
  width: number;
  height: number;
}

/** Where the card's parts are, inside its outlines. */
export interface CardLayout {
  viewHeight: number;
  /** The overview as drawn, within a touch area that reaches up into the scrolling view. */
  overviewTop: number;
  overviewHeight: number;
  overviewBox: { left: number; bottom: number; width: number };
  bubbleBottom: number;
  scrolling: Strip;
  overview: Strip;
  /** Whether the overview's touch area leaves enough of the scrolling view to touch. */
  viewIsTouchable: boolean;
}

const OUTLINES = 4;
const OVERVIEW_ROW = 38;
export const SLIM_ROW = 32;
/** Kept under the slim overview, whose row also holds the times. */
const SLIM_FOOT = space.xs;

/** In the slim card the times stand beside the overview, and each takes `timeWidth`. */
export function cardLayout(card: Size, slim: boolean, timeWidth: number): CardLayout {
  const [width, height] = [card.width - 2 * OUTLINES, card.height - 2 * OUTLINES];
  const rowHeight = slim ? 0 : sizes.touch;
  const overviewHeight = slim ? SLIM_ROW : OVERVIEW_ROW;
  const side = slim ? space.md + timeWidth : 0;
  const margin = slim ? space.xs : space.md;
  const boxTop = height - rowHeight - sizes.touch;
  return {
    viewHeight: height - rowHeight - overviewHeight,
    overviewTop: sizes.touch - overviewHeight,
    overviewHeight: overviewHeight - (slim ? SLIM_FOOT : 0),
    overviewBox: { left: side, bottom: rowHeight, width: width - 2 * side },
    bubbleBottom: rowHeight + overviewHeight + (slim ? space.xxs : space.lg),
    scrolling: {
      kind: 'scrolling',
      left: 0,
      width,
      cardTop: -OUTLINES,
      cardBottom: height + OUTLINES,
    },
    overview: {
      kind: 'overview',
      left: margin,
      width: width - 2 * (side + margin),
      cardTop: -OUTLINES - boxTop,
      cardBottom: height + OUTLINES - boxTop,
    },
    viewIsTouchable: boxTop >= sizes.touch,
  };
}
