/**
 * Decides who places the playhead: a seek drag, or the engine's reports. Reports arrive late, so
 * those made before the engine took a release must not pull the playhead back.
 */
export interface ScrubClaim {
  /** The id of the last release sent to the engine. */
  releasedId: number;
  /** `asked` lasts until a report shows that the engine is following this drag. */
  drag: 'none' | 'asked' | 'followed';
  /** Whether the engine has yet to report that it took `releasedId`. */
  awaitingRelease: boolean;
}

export const NO_CLAIM: ScrubClaim = { releasedId: 0, drag: 'none', awaitingRelease: false };

export function claimForDrag(claim: ScrubClaim): ScrubClaim {
  'worklet';
  return { ...claim, drag: 'asked' };
}

export function releaseClaim(claim: ScrubClaim): ScrubClaim {
  'worklet';
  return { releasedId: claim.releasedId + 1, drag: 'none', awaitingRelease: true };
}

export function claimAfterReport(
  claim: ScrubClaim,
  report: { motion: string; scrubId: number },
): ScrubClaim {
  'worklet';
  if (claim.awaitingRelease && report.scrubId !== claim.releasedId) return claim;
  const scrubbed = report.motion === 'scrubbed';
  let drag = claim.drag;
  if (drag === 'asked' && scrubbed) drag = 'followed';
  // The engine let go by itself, for Mix Now or another track.
  else if (drag === 'followed' && !scrubbed) drag = 'none';
  return { releasedId: claim.releasedId, drag, awaitingRelease: false };
}

export function isClaimed(claim: ScrubClaim): boolean {
  'worklet';
  return claim.drag !== 'none' || claim.awaitingRelease;
}
