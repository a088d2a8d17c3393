import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { ButtonFace, INK_ON, type ButtonLook } from './ButtonFace';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface IconButtonProps extends TouchableProps {
  icon: IconName;
  look?: ButtonLook;
  /** Of the drawn circle. The touch area is never under 48. */
  size?: number;
}

const ICON_SHARE = 0.48;

/** A circle. An `active` one turns cyan. Children are drawn over it, as a badge is. */
export function IconButton({
  icon,
  look = 'glass',
  size = 44,
  style,
  children,
  ...touchable
}: IconButtonProps): ReactElement {
  const shown = touchable.active ? 'active' : look;
  return (
    <Touchable
      feel={look === 'primary' ? 'medium' : 'light'}
      {...touchable}
      style={[styles.box, style]}
    >
      <ButtonFace look={shown} style={{ width: size, height: size }}>
        <Icon name={icon} size={Math.round(size * ICON_SHARE)} color={INK_ON[shown]} />
      </ButtonFace>
      {children}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  box: { alignItems: 'center', justifyContent: 'center' },
});
