import { describe, expect, it } from 'vitest';

import {
  claimAfterReport,
  claimForDrag,
  isClaimed,
  NO_CLAIM,
  releaseClaim,
} from '@/domain/scrub-claim';

describe('a seek drag’s claim on the playhead', () => {
  it('never lets the playhead snap back when ten drags outrun their reports', () => {
    let claim = NO_CLAIM;
    const late = [];
    for (let drag = 0; drag < 10; drag++) {
      late.push({ motion: 'motor', scrubId: drag }, { motion: 'scrubbed', scrubId: drag });
      claim = releaseClaim(claimForDrag(claim));
    }
    for (const report of late) {
      claim = claimAfterReport(claim, report);
      expect(isClaimed(claim)).toBe(true);
    }
    expect(isClaimed(claimAfterReport(claim, { motion: 'motor', scrubId: 10 }))).toBe(false);
  });

  it('does not take the end of the last drag for the end of this one', () => {
    const second = claimForDrag(releaseClaim(claimForDrag(NO_CLAIM)));
    const claim = [
      { motion: 'scrubbed', scrubId: 0 },
      { motion: 'motor', scrubId: 1 },
    ].reduce(claimAfterReport, second);
    expect(claim.drag).toBe('asked');
  });

  it('gives way when the engine ends the drag for a mix or another track', () => {
    const claim = [
      { motion: 'scrubbed', scrubId: 0 },
      { motion: 'motor', scrubId: 0 },
    ].reduce(claimAfterReport, claimForDrag(NO_CLAIM));
    expect(isClaimed(claim)).toBe(false);
  });
});
