import Ionicons from '@expo/vector-icons/Ionicons';
import { memo, type ReactElement } from 'react';

import { colors, iconSizes } from '@/theme';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: string;
}

/** Decoration only: the control around it carries the label. */
export const Icon = memo(function Icon({
  name,
  size = iconSizes.md,
  color = colors.text,
}: IconProps): ReactElement {
  return <Ionicons aria-hidden name={name} size={size} color={color} />;
});
