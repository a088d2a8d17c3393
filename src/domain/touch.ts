/** In dp from the top left corner of a surface. */
export interface Point {
  x: number;
  y: number;
}

/** Where one finger was at one moment. It may have slid off the surface. */
export interface Touch extends Point {
  /** Stays the same while the finger is down, and may then be given to another. */
  id: number;
  /** On the `performance.now()` clock. */
  stampMs: number;
}
