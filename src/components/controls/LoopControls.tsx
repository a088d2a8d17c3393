import type { ReactElement } from 'react';

import { Text } from '@/components/ui/Text';
import type { TouchableProps } from '@/components/ui/Touchable';
import { LOOP_BEATS } from '@/domain/loops';
import { effectiveBpm } from '@/domain/track';
import { playhead } from '@/hooks/usePlayhead';
import { formatTimeTenths } from '@/lib/time';
import { useControls } from '@/stores/app/controls';
import { usePlayer } from '@/stores/app/player';
import { colors } from '@/theme';
import { controlColors } from '@/theme/controls';

import { Pad } from './Pad';
import { PanelRows, type TabProps } from './PanelRows';

interface LoopPadProps extends TouchableProps {
  text: string;
  caption: string;
}

function LoopPad({ text, caption, ...pad }: LoopPadProps): ReactElement {
  return (
    <Pad {...pad} color={pad.active ? controlColors.loop : null}>
      <Text variant="bodyStrong" color={pad.active ? controlColors.loop : colors.text}>
        {text}
      </Text>
      <Text variant="unit" color={colors.textSoft} numberOfLines={1}>
        {caption}
      </Text>
    </Pad>
  );
}

/** One end of the loop. Its name carries the time that it shows. */
function endFace(text: 'In' | 'Out', ms: number | undefined): LoopPadProps {
  const label = `Loop ${text.toLowerCase()}`;
  if (ms === undefined) return { label, text, caption: '–' };
  const caption = formatTimeTenths(ms);
  return { label: `${label}, ${caption}`, text, caption };
}

/** The pads act as the finger lands, since that is the moment the player is timing. */
export function LoopControls({ tall }: TabProps): ReactElement {
  const { activeLoop, savedLoop, loopInMs, ...controls } = useControls((state) => state);
  const hasBpm = usePlayer(({ track }) => track !== null && effectiveBpm(track) !== null);
  const waiting = loopInMs !== null;

  const beats = LOOP_BEATS.map((count) => {
    const unit = count === 1 ? 'beat' : 'beats';
    return (
      <LoopPad
        key={count}
        label={hasBpm ? `Loop ${count} ${unit}` : `Loop ${count}, no BPM`}
        text={`${count}`}
        caption={hasBpm ? unit : 'no BPM'}
        active={activeLoop?.beats === count}
        disabled={!hasBpm}
        onPressIn={() => controls.loopBeats(count, playhead.positionMs.get())}
      />
    );
  });
  const manual = (
    <>
      <LoopPad
        {...endFace('In', loopInMs ?? savedLoop?.startMs)}
        active={waiting}
        onPressIn={() => controls.loopIn(playhead.positionMs.get())}
      />
      <LoopPad
        {...endFace('Out', waiting ? undefined : savedLoop?.endMs)}
        disabled={!waiting}
        onPressIn={() => controls.loopOut(playhead.positionMs.get())}
      />
      <LoopPad
        label="Loop"
        role="switch"
        text="Loop"
        caption={activeLoop ? 'on' : 'off'}
        active={activeLoop !== null}
        disabled={!savedLoop}
        onPressIn={controls.toggleLoop}
      />
    </>
  );

  return (
    <PanelRows
      tall={tall}
      rows={[
        { name: 'Beats', content: beats },
        { name: 'In/Out', content: manual },
      ]}
    />
  );
}
