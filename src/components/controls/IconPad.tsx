import type { ReactElement } from 'react';

import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { colors, iconSizes } from '@/theme';

import { Pad, type PadProps } from './Pad';

interface IconPadProps extends PadProps {
  icon: IconName;
  iconColor?: string;
  /** Under the icon. */
  text?: string;
  iconSize?: number;
}

/** An `active` one turns cyan. */
export function IconPad({
  icon,
  iconColor = colors.text,
  text,
  iconSize = iconSizes.md,
  ...pad
}: IconPadProps): ReactElement {
  const lit = pad.active ? colors.active : null;
  return (
    <Pad {...pad} color={lit}>
      <Icon name={icon} size={iconSize} color={lit ?? iconColor} />
      {text && (
        <Text variant="labelSmall" color={lit ?? colors.text} numberOfLines={1}>
          {text}
        </Text>
      )}
    </Pad>
  );
}
