import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, iconSizes, radii, sizes, space } from '@/theme';

import { ButtonFace, INK_ON } from './ButtonFace';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface Segment<Value> {
  value: Value;
  label: string;
  icon?: IconName | undefined;
  testID?: string;
}

interface SegmentedSwitchProps<Value> {
  /** Names the group for a screen reader. */
  label: string;
  segments: readonly Segment<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

const TRACK_HEIGHT = 38;
const TRACK_PADDING = 3;

export function SegmentedSwitch<Value extends string>({
  label,
  segments,
  value,
  onChange,
}: SegmentedSwitchProps<Value>): ReactElement {
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      <View style={styles.track} />
      {segments.map((segment) => {
        const look = segment.value === value ? 'active' : 'bare';
        return (
          <Touchable
            key={segment.value}
            role="radio"
            label={segment.label}
            active={look === 'active'}
            feel="tick"
            testID={segment.testID}
            onPress={() => onChange(segment.value)}
            style={styles.segment}
          >
            <ButtonFace look={look} style={styles.face}>
              {segment.icon && (
                <Icon name={segment.icon} size={iconSizes.sm} color={INK_ON[look]} />
              )}
              <Text variant="label" color={INK_ON[look]} numberOfLines={1}>
                {segment.label}
              </Text>
            </ButtonFace>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', paddingHorizontal: TRACK_PADDING },
  track: {
    position: 'absolute',
    left: 0,
    right: 0,
    top: (sizes.touch - TRACK_HEIGHT) / 2,
    height: TRACK_HEIGHT,
    borderRadius: radii.pill,
    backgroundColor: colors.glass,
  },
  segment: { flexGrow: 1, justifyContent: 'center' },
  face: { height: TRACK_HEIGHT - 2 * TRACK_PADDING, paddingHorizontal: space.sm + space.xxs },
});
