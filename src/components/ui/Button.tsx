import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { sizes, space } from '@/theme';

import { ButtonFace, INK_ON, type ButtonLook } from './ButtonFace';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface ButtonProps extends Omit<TouchableProps, 'children'> {
  icon?: IconName | undefined;
  look?: ButtonLook;
  /** Shows a spinner and takes no presses. */
  busy?: boolean;
  /** Less padding, for buttons that share a tight row. */
  compact?: boolean;
}

/** A pill. An `active` one turns cyan. */
export function Button({
  icon,
  look = 'glass',
  busy = false,
  compact = false,
  ...touchable
}: ButtonProps): ReactElement {
  const shown = touchable.active ? 'active' : look;
  return (
    <Touchable
      feel={look === 'primary' ? 'medium' : 'light'}
      {...touchable}
      disabled={busy || touchable.disabled}
    >
      <ButtonFace look={shown} style={[styles.face, compact && styles.compact]}>
        {busy && <ActivityIndicator aria-hidden color={INK_ON[shown]} />}
        {icon && !busy && <Icon name={icon} color={INK_ON[shown]} />}
        <Text
          variant={compact ? 'label' : 'bodyStrong'}
          color={INK_ON[shown]}
          numberOfLines={1}
          style={styles.text}
        >
          {touchable.label}
        </Text>
      </ButtonFace>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  face: { minHeight: sizes.touch, paddingHorizontal: space.xl },
  compact: { paddingHorizontal: space.sm },
  text: { flexShrink: 1 },
});
