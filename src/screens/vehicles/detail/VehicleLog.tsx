import { type ReactNode, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { GroupedList } from '../../../components/GroupedList';
import { Segments } from '../../../components/Segments';
import { QueryContent } from '../../../components/states/QueryContent';
import { PeriodPicker } from '../../../components/vehicles/PeriodPicker';
import { useFormatters } from '../../../hooks/locale';
import { useRecordPages } from '../../../hooks/vehicles/records';
import type { Period } from '../../../lib/vehicles/periods';
import type { RecordKind, Vehicle } from '../../../lib/vehicles/types';
import { sizes, spacing } from '../../../theme';
import { EmptyRecords } from './EmptyRecords';
import { GapRow } from './GapRow';
import { HeaderActions } from './HeaderActions';
import { buildSections, getItemKey, type LogItem } from './logSections';
import { RecordRow } from './RecordRow';
import { SummaryCard } from './SummaryCard';
import { VehicleInfo } from './VehicleInfo';

const TAB_OPTIONS = [
  { value: 'trip', label: 'Trips' },
  { value: 'refuel', label: 'Refuels' },
  { value: 'cost', label: 'Costs' },
] as const;

type Props = { vehicle: Vehicle; recordCounts: Record<RecordKind, number> };

/**
 * One vehicle's summary above its trips, refuels or costs, all for the chosen period. It opens on
 * the first tab that has records.
 */
export function VehicleLog({ vehicle, recordCounts }: Props): ReactNode {
  const { formatDate } = useFormatters();
  const [period, setPeriod] = useState<Period>({ kind: 'all' });
  const [kind, setKind] = useState<RecordKind>(
    TAB_OPTIONS.find(({ value }) => recordCounts[value] > 0)?.value ?? 'trip',
  );
  const pagesQuery = useRecordPages(kind, { vehicleId: vehicle.id, range: period.range });
  const sections = useMemo(
    () => buildSections(pagesQuery.data ?? [], formatDate),
    [pagesQuery.data, formatDate],
  );

  function loadNextPage(): void {
    if (pagesQuery.hasNextPage && !pagesQuery.isFetching) void pagesQuery.fetchNextPage();
  }

  function renderItem(item: LogItem): ReactNode {
    if (item.kind === 'gap') return <GapRow gap={item} />;
    return <RecordRow record={item} fuelType={vehicle.fuelType} />;
  }

  const header = (
    <>
      <VehicleInfo vehicle={vehicle} />
      <PeriodPicker period={period} onChange={setPeriod} />
      <View style={styles.summaryAndTabs}>
        <SummaryCard vehicle={vehicle} range={period.range} />
        <Segments
          role="tab"
          label="Records"
          options={TAB_OPTIONS}
          value={kind}
          onChange={setKind}
        />
      </View>
    </>
  );
  const footer = (
    <QueryContent query={pagesQuery} errorTitle={`Couldn’t load the ${kind}s`}>
      {(records) =>
        records.length === 0 && (
          <EmptyRecords
            vehicle={vehicle}
            kind={kind}
            isFiltered={period.kind !== 'all'}
            onShowAll={() => setPeriod({ kind: 'all' })}
          />
        )
      }
    </QueryContent>
  );
  return (
    <>
      <HeaderActions vehicle={vehicle} kind={kind} period={period} />
      <GroupedList
        testID="vehicle-log"
        sections={sections}
        getItemKey={getItemKey}
        renderItem={renderItem}
        onEndReached={loadNextPage}
        ListHeaderComponent={header}
        ListFooterComponent={footer}
      />
    </>
  );
}

const styles = StyleSheet.create({
  summaryAndTabs: { gap: sizes.rowGap, paddingTop: spacing.xs, paddingBottom: sizes.rowGap },
});
