import { useFocusEffect } from 'expo-router';

import { goBack } from '@/lib/go-back';

/** Stands in for a screen whose subject is gone, and closes it once it is on top. */
export function LeaveScreen(): null {
  useFocusEffect(goBack);
  return null;
}
