import { SFX_IDS, type SfxId } from '@deck-engine/types';
import type { ReactElement } from 'react';

import type { IconName } from '@/components/ui/Icon';
import { useControls } from '@/stores/app/controls';
import { controlColors } from '@/theme/controls';

import { IconPad } from './IconPad';
import { PadGrid } from './PadGrid';
import type { TabProps } from './PanelRows';

const FACES: Record<SfxId, { label: string; icon: IconName }> = {
  horn: { label: 'Horn', icon: 'megaphone-outline' },
  siren: { label: 'Siren', icon: 'radio-outline' },
  laser: { label: 'Laser', icon: 'flash-outline' },
  drop: { label: 'Drop', icon: 'trending-down' },
  clap: { label: 'Clap', icon: 'hand-left-outline' },
  riser: { label: 'Riser', icon: 'trending-up' },
};

export function SfxPads({ tall }: TabProps): ReactElement {
  const fireSfx = useControls((state) => state.fireSfx);
  const pads = SFX_IDS.map((id) => (
    <IconPad
      key={id}
      {...FACES[id]}
      text={FACES[id].label}
      iconColor={controlColors.pad}
      onPressIn={() => fireSfx(id)}
    />
  ));
  return <PadGrid tall={tall} pads={pads} />;
}
