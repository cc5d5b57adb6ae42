import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useFormatters, useRegion } from '../../hooks/locale';
import {
  getMinuteOfDay,
  type Instant,
  toCalendarDate,
  toInstant,
} from '../../lib/dates/calendarDate';
import { useServices } from '../../services/services';
import { type ColorName, createThemedStyles, radius, spacing, useTheme } from '../../theme';
import { Text } from '../Text';
import type { FieldMessageProps } from './FieldMessage';
import { FormRow } from './FormRow';

type Props = FieldMessageProps & {
  label: string;
  value: Instant;
  onChange: (value: Instant) => void;
  /** If false, only the date is shown, and a change keeps the wall-clock time of `value`. */
  hasTime?: boolean;
  /** Accessibility labels of the two pickers, for a form with several of these rows. */
  pickerLabels?: { date: string; time: string };
  color?: ColorName;
};

export function DateTimeRow({
  label,
  value,
  onChange,
  hasTime = true,
  pickerLabels = { date: 'Date', time: 'Time' },
  color = 'accent',
  ...messageProps
}: Props): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const { DateTimePicker } = useServices();
  const { uses24HourClock } = useRegion();
  const { formatDate, formatTime } = useFormatters();
  const date = toCalendarDate(value);

  function renderPicker(
    mode: 'date' | 'time',
    text: string,
    onValueChange: (picked: Date) => void,
  ): ReactNode {
    return (
      <DateTimePicker
        mode={mode}
        value={new Date(value)}
        onValueChange={onValueChange}
        accessibilityLabel={pickerLabels[mode]}
        valueText={text}
        accentColor={colors[color]}
        uses24HourClock={uses24HourClock}
      >
        <View style={styles.pill}>
          <Text color={messageProps.error ? 'error' : 'text'} isTabular isFixed>
            {text}
          </Text>
        </View>
      </DateTimePicker>
    );
  }

  return (
    <FormRow label={label} {...messageProps}>
      <View style={styles.pickers}>
        {renderPicker('date', formatDate(date, 'dayMonthYear'), (picked) =>
          onChange(toInstant(toCalendarDate(picked), getMinuteOfDay(value))),
        )}
        {hasTime &&
          renderPicker('time', formatTime(value), (picked) =>
            onChange(toInstant(date, getMinuteOfDay(picked.getTime()))),
          )}
      </View>
    </FormRow>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  pickers: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: spacing.sm,
  },
  pill: {
    marginVertical: spacing.sm,
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radius.sm,
    backgroundColor: colors.raised,
  },
}));
