import { SFX_IDS, type SfxId } from '@deck-engine/types';
import type { ReactElement } from 'react';

import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useControls } from '@/stores/app/controls';
import { controlColors } from '@/theme/controls';

import { Pad } from './Pad';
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
    <Pad key={id} label={FACES[id].label} onPressIn={() => fireSfx(id)}>
      <Icon name={FACES[id].icon} color={controlColors.pad} />
      <Text variant={tall ? 'label' : 'labelSmall'} numberOfLines={1}>
        {FACES[id].label}
      </Text>
    </Pad>
  ));
  return <PadGrid tall={tall} pads={pads} />;
}
