import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { type CalendarDate, getDateParts } from '../../lib/dates/calendarDate';
import { type ColorName, type fontWeights, radius, type typography, useTheme } from '../../theme';
import { Text } from '../Text';

type Props = {
  date: CalendarDate;
  size: number;
  /** The colour of the number, or of the disc if `isFilled`. */
  color: ColorName;
  isFilled: boolean;
  variant?: keyof typeof typography;
  weight?: keyof typeof fontWeights;
};

/** The day of the month, optionally on a solid disc. */
export function DateDisc({
  date,
  size,
  color,
  isFilled,
  variant = 'heading',
  weight = 'semibold',
}: Props): ReactNode {
  const { colors } = useTheme();
  const backgroundColor = isFilled ? colors[color] : undefined;
  return (
    <View collapsable={false} style={[styles.disc, { width: size, height: size, backgroundColor }]}>
      <Text
        variant={variant}
        weight={weight}
        color={isFilled ? 'onAccent' : color}
        isTabular
        isFixed
      >
        {getDateParts(date).day}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.full },
});
