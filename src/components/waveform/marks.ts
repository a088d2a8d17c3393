import type { LoopSpan } from '@/domain/loops';
import type { CuePoint } from '@/domain/models';

export interface LoopRegion extends LoopSpan {
  /** Its length, if it was set in beats. */
  beats?: number | null;
}

/** What is drawn over the track on both strips. */
export interface Marks {
  cues: readonly CuePoint[];
  loop: LoopRegion | null;
}
