import type { ReactElement } from 'react';

import { SettingsRow } from '@/components/ui/SettingsRow';
import { Slider } from '@/components/ui/Slider';
import { useSettings } from '@/stores/app/settings';

/** The slider runs in doublings, so that 1× is in the middle, between ¼× and 4×. */
const MOST_DOUBLINGS = 2;
const STEP = 0.25;

export function ScratchSettings(): ReactElement {
  const sensitivity = useSettings((state) => state.settings.scratchSensitivity);
  const change = useSettings((state) => state.change);
  const shown = Number(sensitivity.toFixed(2));
  return (
    <SettingsRow
      icon="disc-outline"
      title="Scratch sensitivity"
      hint="At 1× the track stays under your finger."
      value={`${shown}×`}
    >
      <Slider
        label="Scratch sensitivity"
        value={Math.round(Math.log2(sensitivity) / STEP) * STEP}
        min={-MOST_DOUBLINGS}
        max={MOST_DOUBLINGS}
        step={STEP}
        neutral={0}
        valueText={`${shown} times`}
        onChange={(doublings) => void change({ scratchSensitivity: 2 ** doublings })}
      />
    </SettingsRow>
  );
}
