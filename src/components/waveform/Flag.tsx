import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';

import { Text } from '@/components/ui/Text';
import { colors, fonts, radii, space } from '@/theme';

interface FlagProps {
  color: string;
  text?: string;
  /** Which side of the pole the text is on. */
  side?: 'left' | 'right';
  dashed?: boolean;
}

export const FLAG_HEIGHT = 18;
/** A flag's box reaches this far to each side of its pole. */
export const FLAG_REACH = 72;
const POLE_WIDTH = 1.5;
const DASHES = [4, 3];

/** A line across the scrolling view, centred in its box, with a label at the top. */
export function Flag({ color, text, side = 'right', dashed }: FlagProps): ReactElement {
  return (
    <>
      <Svg width={POLE_WIDTH} height="100%" style={styles.pole}>
        <Line
          x1="50%"
          x2="50%"
          y2="100%"
          stroke={color}
          strokeWidth={POLE_WIDTH}
          strokeDasharray={dashed ? DASHES : []}
        />
      </Svg>
      {text && (
        <View style={[styles.cloth, styles[side], { backgroundColor: color }]}>
          <Text
            variant="labelSmall"
            color={colors.textOnBright}
            allowFontScaling={false}
            style={styles.text}
          >
            {text}
          </Text>
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  pole: {
    position: 'absolute',
    left: FLAG_REACH - POLE_WIDTH / 2,
  },
  cloth: {
    position: 'absolute',
    height: FLAG_HEIGHT,
    justifyContent: 'center',
    paddingHorizontal: space.xs + space.xxs,
  },
  right: { left: FLAG_REACH, borderBottomRightRadius: radii.xs },
  left: { right: FLAG_REACH, borderBottomLeftRadius: radii.xs },
  text: { fontFamily: fonts.monoBold },
});
