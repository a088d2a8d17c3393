import type { ReactElement } from 'react';

import { Slider } from '@/components/ui/Slider';
import { TRANSITION_RANGE_SEC } from '@/domain/mixing';

interface TransitionSliderProps {
  label: string;
  seconds: number;
  onChange: (seconds: number) => void;
}

export function TransitionSlider({
  label,
  seconds,
  onChange,
}: TransitionSliderProps): ReactElement {
  return (
    <Slider
      {...TRANSITION_RANGE_SEC}
      label={label}
      value={seconds}
      step={1}
      valueText={`${seconds} seconds`}
      onChange={onChange}
    />
  );
}
