import { type ReactNode, useState } from 'react';
import { ScrollView } from 'react-native';
import { ContentColumn } from '../../components/ContentColumn';
import { SelectRow } from '../../components/form/SelectRow';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { EmptyState } from '../../components/states/EmptyState';
import { QueryContent } from '../../components/states/QueryContent';
import { useExportCounts, useShareCsv } from '../../hooks/csvExport';
import { useShowError } from '../../hooks/dialogs';
import { useVehicles } from '../../hooks/vehicles/vehicles';
import type { ExportKind } from '../../lib/export/exportFiles';
import { describeVehicle } from '../../lib/vehicles/labels';
import type { RootScreenProps } from '../../navigation/types';
import { ExportRow } from './ExportRow';

export function ExportScreen({ navigation, route }: RootScreenProps<'Export'>): ReactNode {
  const [vehicleId, setVehicleId] = useState(route.params.vehicleId ?? null);
  const { data: vehicles = [] } = useVehicles();
  const countsQuery = useExportCounts(vehicleId);
  const shareMutation = useShareCsv(vehicleId);
  const showError = useShowError();

  const vehicleOptions = [
    { value: null, label: 'All vehicles' },
    ...vehicles.map((vehicle) => ({
      value: vehicle.id,
      label: vehicle.name,
      description: describeVehicle(vehicle),
    })),
  ];

  function shareRecords(kind: ExportKind): void {
    if (shareMutation.isPending) return;
    shareMutation.mutate(kind, {
      onError: () =>
        showError(
          `Couldn’t export your ${kind}`,
          'Check that your phone has free storage, then try again.',
        ),
    });
  }

  function renderContent(counts: Record<ExportKind, number>): ReactNode {
    if (vehicleId === null && Object.values(counts).every((count) => count === 0)) {
      return (
        <EmptyState
          icon="share"
          title="Nothing to export yet"
          message="The calls, trips, refuels and costs that you log can be saved for a spreadsheet here."
          action={{ label: 'Go back', onPress: navigation.goBack }}
        />
      );
    }
    const renderRow = (kind: ExportKind): ReactNode => (
      <ExportRow
        kind={kind}
        recordCount={counts[kind]}
        isBusy={shareMutation.isPending && shareMutation.variables === kind}
        onPress={() => shareRecords(kind)}
      />
    );
    return (
      <ScrollView>
        <ContentColumn>
          <RowGroup
            label="Car log"
            footer="In your units and currency. Sennight can import these files again."
          >
            {vehicles.length > 1 && (
              <SelectRow
                label="Vehicle"
                color="car"
                options={vehicleOptions}
                value={vehicleId}
                onChange={setVehicleId}
              />
            )}
            {renderRow('trips')}
            {renderRow('refuels')}
            {renderRow('costs')}
          </RowGroup>
          <RowGroup
            label="Call log"
            footer="Each export is a CSV file for Excel, Numbers or Google Sheets. To move everything to another phone, make a backup."
          >
            {renderRow('calls')}
          </RowGroup>
        </ContentColumn>
      </ScrollView>
    );
  }

  return (
    <Screen>
      <QueryContent query={countsQuery} errorTitle="Couldn’t load your records">
        {renderContent}
      </QueryContent>
    </Screen>
  );
}
