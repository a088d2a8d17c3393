import type { ReactElement } from 'react';

import type { Range } from '@/domain/deck-state';
import { onStep } from '@/domain/knob';
import { iconSizes } from '@/theme';

import { IconPad } from './IconPad';
import { ValueLabel } from './ValueLabel';

interface StepperProps {
  name: 'Tempo' | 'Key';
  value: number;
  valueText: string;
  range: Range;
  step: number;
  locked: boolean;
  onChange: (value: number) => void;
  onLockedChange: (locked: boolean) => void;
  onReset: () => void;
}

/** A row's worth: the value, a step each way, Lock and Reset. */
export function Stepper({
  name,
  value,
  valueText,
  range,
  step,
  locked,
  onChange,
  onLockedChange,
  onReset,
}: StepperProps): ReactElement {
  const noun = name.toLowerCase();
  return (
    <>
      <ValueLabel name={name} text={valueText} changed={value !== 0} />
      <IconPad
        icon="remove"
        label={`${name} down`}
        feel="tick"
        disabled={value <= range.min}
        onPress={() => onChange(onStep(value - step, step))}
      />
      <IconPad
        icon="add"
        label={`${name} up`}
        feel="tick"
        disabled={value >= range.max}
        onPress={() => onChange(onStep(value + step, step))}
      />
      <IconPad
        icon={locked ? 'lock-closed' : 'lock-open-outline'}
        label={`Lock ${noun}`}
        text="Lock"
        iconSize={iconSizes.sm}
        active={locked}
        onPress={() => onLockedChange(!locked)}
      />
      <IconPad
        icon="arrow-undo-outline"
        label={`Reset ${noun}`}
        text="Reset"
        iconSize={iconSizes.sm}
        onPress={onReset}
      />
    </>
  );
}
