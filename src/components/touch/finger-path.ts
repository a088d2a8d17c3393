import type { TouchData } from 'react-native-gesture-handler';

import type { Touch } from '@/domain/touch';

/** Phones do not say when a point was touched, so it is stamped as it arrives. */
export function touchOf({ id, x, y }: TouchData): Touch {
  'worklet';
  return { id, x, y, stampMs: performance.now() };
}

/** Only browsers know more of a finger's path than gesture-handler reports. */
export function useFingerFollower(
  _onMove: (touch: Touch) => void,
  _urgent: boolean,
): ((finger: TouchData) => void) | null {
  return null;
}
