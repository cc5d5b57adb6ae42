import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useFormatters } from '../../hooks/locale';
import { type CalendarPeriod, formatPeriod, shiftPeriod } from '../../lib/vehicles/periods';
import { PeriodStepper } from '../PeriodStepper';
import { Text } from '../Text';

const STEP_NAMES = { month: 'month', twelveMonths: '12 months', year: 'year' };

type Props = { period: CalendarPeriod; onChange: (period: CalendarPeriod) => void };

export function CalendarPeriodStepper({ period, onChange }: Props): ReactNode {
  const { formatDate } = useFormatters();
  return (
    <PeriodStepper
      periodName={STEP_NAMES[period.kind]}
      color="car"
      onStep={(step) => onChange(shiftPeriod(period, step))}
    >
      <Text aria-live="polite" variant="rowTitle" isCentered style={styles.title}>
        {formatPeriod(period, formatDate)}
      </Text>
    </PeriodStepper>
  );
}

const styles = StyleSheet.create({
  title: { flex: 1 },
});
