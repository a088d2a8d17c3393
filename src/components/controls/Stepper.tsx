import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import type { Range } from '@/domain/deck-state';
import { onStep } from '@/domain/knob';
import { colors, space } from '@/theme';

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

const BUTTON = 38;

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
      <IconButton
        icon="remove"
        label={`${name} down`}
        size={BUTTON}
        feel="tick"
        disabled={value <= range.min}
        onPress={() => onChange(onStep(value - step, step))}
      />
      <IconButton
        icon="add"
        label={`${name} up`}
        size={BUTTON}
        feel="tick"
        disabled={value >= range.max}
        onPress={() => onChange(onStep(value + step, step))}
      />
      <IconButton
        icon={locked ? 'lock-closed' : 'lock-open-outline'}
        label={`Lock ${noun}`}
        size={BUTTON}
        active={locked}
        onPress={() => onLockedChange(!locked)}
      />
      <IconButton
        icon="arrow-undo-outline"
        label={`Reset ${noun}`}
        size={BUTTON}
        onPress={onReset}
      />
    </>
  );
}

const styles = StyleSheet.create({
  words: { flex: 1, justifyContent: 'center', paddingLeft: space.xs },
});
