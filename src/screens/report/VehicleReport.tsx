import { type ReactNode, useMemo, useState } from 'react';
import { View } from 'react-native';
import { FormScrollView } from '../../components/form/FormScrollView';
import { EmptyState } from '../../components/states/EmptyState';
import { Text } from '../../components/Text';
import { PeriodPicker } from '../../components/vehicles/PeriodPicker';
import type { DateRange } from '../../lib/dates/calendarDate';
import { listReportEntries } from '../../lib/report/mileageReport';
import { inferPeriod } from '../../lib/report/reportPeriod';
import { describeVehicle } from '../../lib/vehicles/labels';
import type { Trip, Vehicle } from '../../lib/vehicles/types';
import { ReportForm } from './ReportForm';

type Props = { vehicle: Vehicle; trips: Trip[]; initialRange: DateRange | undefined };

export function VehicleReport({ vehicle, trips, initialRange }: Props): ReactNode {
  const [period, setPeriod] = useState(() => inferPeriod(initialRange));
  const entries = useMemo(() => listReportEntries(trips, period.range), [trips, period.range]);
  return (
    <FormScrollView submitCount={0}>
      <View>
        <Text role="heading" variant="title">
          {vehicle.name}
        </Text>
        <Text color="secondary">{describeVehicle(vehicle)}</Text>
      </View>
      <PeriodPicker period={period} onChange={setPeriod} />
      {entries.length > 0 ? (
        <ReportForm vehicle={vehicle} period={period} entries={entries} />
      ) : (
        <EmptyState
          icon="document-text"
          color="car"
          title="No trips in this period"
          message="Choose another period to make a report."
          action={{ label: 'Show all trips', onPress: () => setPeriod({ kind: 'all' }) }}
        />
      )}
    </FormScrollView>
  );
}
