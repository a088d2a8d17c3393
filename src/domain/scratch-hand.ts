/** What each finger on a scratch surface does: the first holds the record and the others cut. */
import type { Point, Touch } from './touch';
import { turnedMs } from './turntable';

export type ScratchGeometry =
  { kind: 'strip'; msPerDp: number } | { kind: 'record'; radiusDp: number };

interface Holder extends Touch {
  /** The surface as it was at that moment. */
  geometry: ScratchGeometry;
}

export interface Hand {
  /** The finger that holds the record, where it was last seen. */
  holder: Holder | null;
  /** The audio between where the holder landed and where it is. */
  offsetMs: number;
  cutterIds: number[];
}

export const EMPTY_HAND: Hand = { holder: null, offsetMs: 0, cutterIds: [] };

/** The audio that one step of a finger moves at sensitivity 1. */
function travelMs(from: Holder, to: Point, geometry: ScratchGeometry): number {
  'worklet';
  // The waveform runs leftwards as it plays, so a finger that moves left moves forwards.
  if (geometry.kind === 'strip') return (from.x - to.x) * geometry.msPerDp;
  // A record that changes size also moves, so the two points cannot be compared.
  const resized = from.geometry.kind !== 'record' || from.geometry.radiusDp !== geometry.radiusDp;
  return resized ? 0 : turnedMs(from, to, geometry.radiusDp);
}

export function landFinger(hand: Hand, touch: Touch, geometry: ScratchGeometry): Hand {
  'worklet';
  return hand.holder
    ? { ...hand, cutterIds: [...hand.cutterIds, touch.id] }
    : { ...hand, holder: { ...touch, geometry }, offsetMs: 0 };
}

/**
 * Returns the same hand unless the record moves. The offset grows step by step, so a change of
 * zoom or sensitivity under the finger makes no jump.
 */
export function moveFinger(
  hand: Hand,
  touch: Touch,
  geometry: ScratchGeometry,
  sensitivity: number,
): Hand {
  'worklet';
  if (hand.holder?.id !== touch.id) return hand;
  if (hand.holder.x === touch.x && hand.holder.y === touch.y) return hand;
  const stepMs = travelMs(hand.holder, touch, geometry) * sensitivity;
  if (!Number.isFinite(stepMs)) return hand;
  return { ...hand, holder: { ...touch, geometry }, offsetMs: hand.offsetMs + stepMs };
}

/** A cutting finger never inherits the record, since the audio would leap to it. */
export function liftFinger(hand: Hand, fingerId: number): Hand {
  'worklet';
  return hand.holder?.id === fingerId
    ? { ...hand, holder: null }
    : { ...hand, cutterIds: hand.cutterIds.filter((id) => id !== fingerId) };
}
