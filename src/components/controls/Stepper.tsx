import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import type { Range } from '@/domain/deck-state';
import { onStep } from '@/domain/knob';
import { colors, sizes, space } from '@/theme';

import { IconPad } from './IconPad';

interface StepperProps {
  name: 'Tempo' | 'Key';
  value: number;
  valueText: string;
  range: Range;
  step: number;
  locked: boolean;
  onChange: (value: number) => void;
  onLockedChange: (locked: boolean) => void;
  onReset: () => void;
}

/** A row's worth: the value, a step each way, Lock and Reset. */
export function Stepper({
  name,
  value,
  valueText,
  range,
  step,
  locked,
  onChange,
  onLockedChange,
  onReset,
}: StepperProps): ReactElement {
  const noun = name.toLowerCase();
  return (
    <>
      <View style={styles.words}>
        <Text variant="labelSmall" color={colors.textMuted} numberOfLines={1}>
          {name}
        </Text>
        <Text
          variant="numberSmall"
          color={value === 0 ? colors.text : colors.active}
          numberOfLines={1}
        >
          {valueText}
        </Text>
      </View>
      <IconPad
        icon="remove"
        label={`${name} down`}
        feel="tick"
        disabled={value <= range.min}
        onPress={() => onChange(onStep(value - step, step))}
      />
      <IconPad
        icon="add"
        label={`${name} up`}
        feel="tick"
        disabled={value >= range.max}
        onPress={() => onChange(onStep(value + step, step))}
      />
      <IconPad
        icon={locked ? 'lock-closed' : 'lock-open-outline'}
        label={`Lock ${noun}`}
        text="Lock"
        active={locked}
        onPress={() => onLockedChange(!locked)}
      />
      <IconPad icon="arrow-undo-outline" label={`Reset ${noun}`} text="Reset" onPress={onReset} />
    </>
  );
}

const styles = StyleSheet.create({
  words: { flex: 1, minWidth: sizes.touch, justifyContent: 'center', paddingLeft: space.xs },
});
