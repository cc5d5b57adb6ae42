import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useToday } from '../../hooks/clock';
import { addCalendarDays, toCalendarDate, toInstant } from '../../lib/dates/calendarDate';
import {
  createPeriod,
  type Period,
  PERIOD_KINDS,
  type PeriodKind,
  setFirstDate,
  setLastDate,
} from '../../lib/vehicles/periods';
import { spacing } from '../../theme';
import { Chip } from '../Chip';
import { ChipRow } from '../ChipRow';
import { DateTimeRow } from '../form/DateTimeRow';
import { RowGroup } from '../RowGroup';
import { CalendarPeriodStepper } from './CalendarPeriodStepper';

const PERIOD_LABELS: Record<PeriodKind, string> = {
  month: 'Month',
  twelveMonths: '12 months',
  year: 'Year',
  all: 'All',
  custom: 'Custom',
};

type Props = { period: Period; onChange: (period: Period) => void };

/** Its parent must have the screen's horizontal padding. */
export function PeriodPicker({ period, onChange }: Props): ReactNode {
  const today = useToday();
  return (
    <View>
      <ChipRow>
        {PERIOD_KINDS.map((kind) => (
          <Chip
            key={kind}
            label={PERIOD_LABELS[kind]}
            color="car"
            isSelected={kind === period.kind}
            onPress={() => onChange(createPeriod(kind, today))}
          />
        ))}
      </ChipRow>
      {period.kind !== 'all' && period.kind !== 'custom' && (
        <CalendarPeriodStepper period={period} onChange={onChange} />
      )}
      {period.kind === 'custom' && (
        <View style={styles.customRange}>
          <RowGroup>
            <DateTimeRow
              label="From"
              color="car"
              hasTime={false}
              pickerLabels={{ date: 'First day', time: 'Start time' }}
              value={toInstant(period.range.start)}
              onChange={(instant) =>
                onChange({ ...period, range: setFirstDate(period.range, toCalendarDate(instant)) })
              }
            />
            <DateTimeRow
              label="To"
              color="car"
              hasTime={false}
              pickerLabels={{ date: 'Last day', time: 'End time' }}
              value={toInstant(addCalendarDays(period.range.end, -1))}
              onChange={(instant) =>
                onChange({ ...period, range: setLastDate(period.range, toCalendarDate(instant)) })
              }
            />
          </RowGroup>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  customRange: { paddingTop: spacing.xs, paddingBottom: spacing.sm },
});
