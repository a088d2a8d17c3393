import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { colors, iconSizes, space } from '@/theme';

import { ButtonFace } from './ButtonFace';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface ChipProps extends Omit<TouchableProps, 'children'> {
  /** What is written on it, where that is shorter than the label. */
  text?: string;
  /** Drawn after the text. */
  icon?: IconName | undefined;
}

/** A small choice, drawn 32 tall in a full touch area. */
export function Chip({ text, icon, style, ...touchable }: ChipProps): ReactElement {
  const color = touchable.active ? colors.active : colors.textSoft;
  return (
    <Touchable feel="tick" {...touchable} style={[styles.box, style]}>
      <ButtonFace look={touchable.active ? 'active' : 'glass'} style={styles.face}>
        <Text variant="label" color={color} numberOfLines={1}>
          {text ?? touchable.label}
        </Text>
        {icon && <Icon name={icon} size={iconSizes.xs} color={color} />}
      </ButtonFace>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  box: { justifyContent: 'center' },
  face: { minHeight: 32, paddingHorizontal: space.sm },
});
