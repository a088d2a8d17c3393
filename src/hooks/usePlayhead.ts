import { deckEngine, deckGestures } from '@deck-engine/index';
import type { DeckPosition, Motion } from '@deck-engine/types';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { makeMutable } from 'react-native-reanimated';

import { addReport, EMPTY_TIMELINE, nextFrame } from '@/domain/playhead';
import {
  claimAfterReport,
  claimForDrag,
  isClaimed,
  NO_CLAIM,
  releaseClaim,
} from '@/domain/scrub-claim';
import { runOnUiThread } from '@/lib/ui-thread';

/** What is being heard, brought up to date on the UI thread for every frame. Read only. */
export const playhead = {
  positionMs: makeMutable(0),
  /** Where the track runs on underneath a scratch in Slip mode. */
  slipMs: makeMutable<number | null>(null),
  /** The crossfade position from 0 to 1, during a transition. */
  mix: makeMutable<number | null>(null),
  motion: makeMutable<Motion>('motor'),
};

const timeline = makeMutable(EMPTY_TIMELINE);
const claim = makeMutable(NO_CLAIM);
/** Where the engine last was by itself, outside any drag. */
const undraggedMs = makeMutable(0);
const frameRequested = makeMutable(false);
const lastFrameAtMs = makeMutable(0);

function drawFrame(frameAtMs: number): void {
  'worklet';
  // A frame's stamp is even, but on iOS it is not on the reports' clock: use only its steps.
  const frameMs = frameAtMs - lastFrameAtMs.get();
  lastFrameAtMs.set(frameAtMs);
  const frame = nextFrame(timeline.get(), playhead.positionMs.get(), frameMs, performance.now());
  if (frame) {
    playhead.positionMs.set(frame.positionMs);
    playhead.slipMs.set(frame.slipMs);
    playhead.mix.set(frame.mix);
  }
  if (frame?.moving) requestAnimationFrame(drawFrame);
  else frameRequested.set(false);
}

function takeReport(report: DeckPosition): void {
  'worklet';
  claim.set(claimAfterReport(claim.get(), report));
  if (report.motion !== 'scrubbed') undraggedMs.set(report.positionMs);
  if (isClaimed(claim.get())) {
    playhead.mix.set(report.mix);
    return;
  }
  playhead.motion.set(report.motion);
  timeline.set(addReport(timeline.get(), report, performance.now()));
  if (!frameRequested.get()) {
    frameRequested.set(true);
    requestAnimationFrame(drawFrame);
  }
}

/** Whether a seek drag or glide holds the playhead. The engine can end one by itself. */
export function isScrubbing(): boolean {
  'worklet';
  return claim.get().drag !== 'none';
}

export function beginScrub(): void {
  'worklet';
  claim.set(claimForDrag(claim.get()));
  timeline.set({ ...timeline.get(), reports: [] });
  playhead.motion.set('scrubbed');
  playhead.slipMs.set(null);
  deckGestures.beginScrub();
}

export function moveScrub(positionMs: number): void {
  'worklet';
  if (!isScrubbing() || positionMs === playhead.positionMs.get()) return;
  playhead.positionMs.set(positionMs);
  deckGestures.moveScrub(positionMs);
}

export function endScrub(positionMs: number): void {
  'worklet';
  if (!isScrubbing()) return;
  claim.set(releaseClaim(claim.get()));
  playhead.positionMs.set(positionMs);
  deckGestures.endScrub(positionMs, claim.get().releasedId);
}

/** Ends a drag whose track has gone, so that none of its positions reach the new one. */
export function abandonScrub(): void {
  'worklet';
  endScrub(undraggedMs.get());
}

/** Keeps `playhead` following the engine. Mount it once, at the root. */
export function usePlayhead(): void {
  useEffect(() => {
    const show = (report: DeckPosition): void => {
      if (AppState.currentState !== 'background') runOnUiThread(takeReport, report);
    };
    show(deckEngine.position());
    const stopReports = deckEngine.onPosition(show);
    const appState = AppState.addEventListener('change', () => show(deckEngine.position()));
    return () => {
      stopReports();
      appState.remove();
    };
  }, []);
}
