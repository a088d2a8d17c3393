import type { ReactElement } from 'react';

import { SettingsRow } from '@/components/ui/SettingsRow';
import { Switch } from '@/components/ui/Switch';
import { settingsStore, useSettings } from '@/stores/app/settings';

import { TransitionSlider } from './TransitionSlider';

const { change } = settingsStore.getState();

/** The rows of the Settings screen's mixing section. */
export function MixSettings(): ReactElement {
  const { defaultTransitionSec, matchTempo, preferKeyMatch } = useSettings(
    (state) => state.settings,
  );
  return (
    <>
      <SettingsRow
        icon="timer-outline"
        title="Default transition length"
        hint="How long two tracks overlap in a mix"
        value={`${defaultTransitionSec} s`}
      >
        <TransitionSlider
          label="Default transition length"
          seconds={defaultTransitionSec}
          onChange={(seconds) => void change({ defaultTransitionSec: seconds })}
        />
      </SettingsRow>
      <SettingsRow
        icon="speedometer-outline"
        title="Match tempo"
        hint="The next track comes in at the tempo of the one playing"
        control={
          <Switch
            label="Match tempo"
            value={matchTempo}
            onChange={(on) => void change({ matchTempo: on })}
          />
        }
      />
      <SettingsRow
        icon="musical-notes-outline"
        title="Prefer compatible keys"
        hint="Picks a next track in a nearby key, unless you ordered the queue yourself"
        control={
          <Switch
            label="Prefer compatible keys"
            value={preferKeyMatch}
            onChange={(on) => void change({ preferKeyMatch: on })}
          />
        }
      />
    </>
  );
}
