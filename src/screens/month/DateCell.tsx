import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { DateDisc } from '../../components/calendar/DateDisc';
import type { DateButtonProps } from '../../components/calendar/useDateButtonProps';
import { ColorDot } from '../../components/ColorDot';
import { Touchable } from '../../components/Touchable';
import type { CalendarDate } from '../../lib/dates/calendarDate';
import { opacity } from '../../theme';

/** The height of the line that centres the day's number. */
export const NUMBER_LINE_HEIGHT = 40;

const REGULAR_SIZES = { height: 58, discSize: 34, dotSize: 6 };
const NARROW_SIZES = { height: 51, discSize: 30, dotSize: 5 };

type Props = {
  date: CalendarDate;
  isToday: boolean;
  isInMonth: boolean;
  isNarrow: boolean;
  dotColors: readonly string[];
  buttonProps: DateButtonProps;
};

export function DateCell({
  date,
  isToday,
  isInMonth,
  isNarrow,
  dotColors,
  buttonProps,
}: Props): ReactNode {
  const { height, discSize, dotSize } = isNarrow ? NARROW_SIZES : REGULAR_SIZES;
  const discMargin = (NUMBER_LINE_HEIGHT - discSize) / 2;
  const numberColor = isInMonth ? 'text' : 'secondary';
  return (
    <Touchable
      {...buttonProps}
      style={[styles.cell, { height, paddingTop: discMargin, gap: discMargin }]}
    >
      <DateDisc
        date={date}
        size={discSize}
        color={isToday ? 'accent' : numberColor}
        weight={isInMonth ? 'semibold' : 'regular'}
        isFilled={isToday}
      />
      {dotColors.length > 0 && (
        <View style={[styles.dots, !isInMonth && styles.dimmed]}>
          {dotColors.map((color, index) => (
            <ColorDot key={index} color={color} size={dotSize} />
          ))}
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  cell: { flex: 1, alignItems: 'center' },
  dots: { flexDirection: 'row', gap: 2 },
  dimmed: { opacity: opacity.disabled },
});
