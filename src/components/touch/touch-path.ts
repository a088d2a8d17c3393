import type { TouchData } from 'react-native-gesture-handler';

import type { Touch } from '@/domain/touch';

/**
 * The points that a finger has passed through since it was last reported, oldest first and
 * ending where it is now. Phones report only that last point, and not when it was touched, so it
 * is stamped as it arrives.
 */
export function touchPath({ id, x, y }: TouchData): Touch[] {
  'worklet';
  return [{ id, x, y, stampMs: performance.now() }];
}
