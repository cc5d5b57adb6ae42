import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFormatters } from '../../hooks/locale';
import { type CalendarPeriod, formatPeriod, shiftPeriod } from '../../lib/vehicles/periods';
import { IconButton } from '../IconButton';
import { Text } from '../Text';

const STEP_NAMES = { month: 'month', twelveMonths: '12 months', year: 'year' };

type Props = { period: CalendarPeriod; onChange: (period: CalendarPeriod) => void };

export function PeriodStepper({ period, onChange }: Props): ReactNode {
  const { formatDate } = useFormatters();
  return (
    <View style={styles.stepper}>
      <IconButton
        icon="chevron-back"
        label={`Previous ${STEP_NAMES[period.kind]}`}
        color="car"
        onPress={() => onChange(shiftPeriod(period, -1))}
      />
      <Text aria-live="polite" variant="rowTitle" isCentered style={styles.title}>
        {formatPeriod(period, formatDate)}
      </Text>
      <IconButton
        icon="chevron-forward"
        label={`Next ${STEP_NAMES[period.kind]}`}
        color="car"
        onPress={() => onChange(shiftPeriod(period, 1))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1 },
});
