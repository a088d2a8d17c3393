import { deckEngine } from '@deck-engine/index';
import { useEffect, useState } from 'react';
import { Platform, type ViewProps } from 'react-native';

import { keyProps } from '@/components/touch/key-props';
import { runOnUiThread } from '@/lib/ui-thread';
import { createKeyScratch, type Direction } from '@/domain/key-scratch';

import { holdCut } from './cut';

/** At normal speed a forward stroke would only sound like playing. */
const STROKE_SPEED = 1.5;
const SHIFT_FACTOR = 2;
const DIRECTIONS: Record<string, Direction> = { ArrowLeft: -1, ArrowRight: 1 };
const CUT_KEY = 'c';

const cutByKey = (held: boolean): void => runOnUiThread(holdCut, 'key', held);

/** View props that let a keyboard or a screen reader scratch a surface. */
export function useScratchKeys(label: string, sensitivity: number): ViewProps {
  const [keys] = useState(() => createKeyScratch(deckEngine));
  const speed = STROKE_SPEED * sensitivity;

  useEffect(
    () => () => {
      keys.releaseAll();
      cutByKey(false);
    },
    [keys],
  );

  if (Platform.OS !== 'web') {
    return {
      accessible: true,
      accessibilityRole: 'adjustable',
      accessibilityLabel: label,
      accessibilityActions: [
        { name: 'increment', label: 'Scratch forwards' },
        { name: 'decrement', label: 'Scratch backwards' },
      ],
      onAccessibilityAction: ({ nativeEvent }) => {
        const direction = nativeEvent.actionName === 'increment' ? 1 : -1;
        keys.press(direction, speed);
        keys.release(direction);
      },
    };
  }

  return {
    // This role makes a screen reader pass the keys through.
    role: 'application',
    'aria-label': `${label}. Left and right arrows scratch, and C cuts`,
    ...keyProps({
      onKeyDown: (key, shift) => {
        const direction = DIRECTIONS[key];
        const cuts = key.toLowerCase() === CUT_KEY;
        if (direction) keys.press(direction, shift ? speed * SHIFT_FACTOR : speed);
        if (cuts) cutByKey(true);
        return cuts || direction !== undefined;
      },
      onKeyUp: (key) => {
        const direction = DIRECTIONS[key];
        if (direction) keys.release(direction);
        if (key.toLowerCase() === CUT_KEY) cutByKey(false);
      },
      onBlur: () => {
        keys.releaseAll();
        cutByKey(false);
      },
    }),
  };
}
