import type { ViewProps } from 'react-native';

import type { KeyHandlers } from './key-handlers';

/** Phones give a view no key events. Their keyboards reach it through its accessibility actions. */
export function keyProps(_handlers: KeyHandlers): ViewProps {
  return {};
}
