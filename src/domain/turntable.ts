import { clamp } from './clamp';
import type { Point } from './touch';

/** One turn at 33⅓ rpm. */
export const TURN_MS = 1800;

/**
 * Within this share of the radius a finger's grip loosens. The angle of a point beside the
 * spindle swings by half a turn in one pixel, which would shriek.
 */
const FULL_GRIP_FROM = 0.25;

/** How far clockwise the record has turned at a position. It is upright at the track's start. */
export function recordAngleDeg(positionMs: number): number {
  'worklet';
  return ((positionMs % TURN_MS) / TURN_MS) * 360;
}

/** The squared distance from the origin to the nearest point of a straight step. */
function nearestApproachSquared(from: Point, to: Point): number {
  'worklet';
  const dx = to.x - from.x;
  const dy = to.y - from.y;
  const lengthSquared = dx * dx + dy * dy;
  const along = lengthSquared === 0 ? 0 : -(from.x * dx + from.y * dy) / lengthSquared;
  const share = clamp(along, 0, 1);
  return (from.x + share * dx) ** 2 + (from.y + share * dy) ** 2;
}

/**
 * The audio that passes the needle as a finger takes one step on a record. Clockwise is forwards.
 * Steps are measured one by one, so their sum runs on over any number of turns.
 */
export function turnedMs(from: Point, to: Point, radiusDp: number): number {
  'worklet';
  const start = { x: from.x - radiusDp, y: from.y - radiusDp };
  const end = { x: to.x - radiusDp, y: to.y - radiusDp };
  const radians = Math.atan2(start.x * end.y - start.y * end.x, start.x * end.x + start.y * end.y);
  const grip = Math.min(1, nearestApproachSquared(start, end) / (FULL_GRIP_FROM * radiusDp) ** 2);
  return (radians / (2 * Math.PI)) * TURN_MS * grip;
}
