import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Touchable } from '../../components/Touchable';
import { useLogTotals } from '../../hooks/dayLog';
import { useFormatters } from '../../hooks/locale';
import { useVehicleFormatters } from '../../hooks/vehicles/formatters';
import type { CalendarDate } from '../../lib/dates/calendarDate';
import { sizes, spacing } from '../../theme';
import { TotalFigure } from './TotalFigure';

type Props = { date: CalendarDate; onPress: () => void; onLongPress: () => void };

/** The call count and the distance driven on `date`. */
export function DayTotals({ date, onPress, onLongPress }: Props): ReactNode {
  const { formatCount } = useFormatters();
  const { formatDistance } = useVehicleFormatters();
  const { callCount, distanceKm } = useLogTotals(date);
  if (callCount === 0 && distanceKm === 0) return null;

  const labelParts = [
    callCount > 0 && formatCount(callCount, 'call'),
    distanceKm > 0 && `${formatDistance(distanceKm)} driven`,
  ];
  return (
    <Touchable
      aria-label={labelParts.filter(Boolean).join(', ')}
      onPress={onPress}
      onLongPress={onLongPress}
      style={styles.totals}
    >
      {callCount > 0 && <TotalFigure icon="call" color="calls" text={String(callCount)} />}
      {distanceKm > 0 && <TotalFigure icon="car" color="car" text={formatDistance(distanceKm)} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  totals: {
    minWidth: sizes.touchTarget,
    alignItems: 'flex-end',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingLeft: spacing.sm,
  },
});
