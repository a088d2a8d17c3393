import type { CuePoint } from '@/domain/models';

export interface LoopRegion {
  startMs: number;
  endMs: number;
  /** Its length, if it was set in beats. */
  beats?: number | null;
}

/** What is drawn over the track on both strips. */
export interface Marks {
  cues: readonly CuePoint[];
  loop: LoopRegion | null;
}
