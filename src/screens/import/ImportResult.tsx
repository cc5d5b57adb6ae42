import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/states/EmptyState';
import { useFormatters } from '../../hooks/locale';
import { countNewRecords, countReviewMarks, type VehiclePlan } from '../../lib/import/plan';
import type { RootNavigation } from '../../navigation/types';

type Props = { plans: VehiclePlan[]; vehicleIds: string[]; onChooseFile: () => void };

export function ImportResult({ plans, vehicleIds, onChooseFile }: Props): ReactNode {
  const navigation = useNavigation<RootNavigation>();
  const { formatCount } = useFormatters();
  const onlyVehicleId = vehicleIds.length === 1 ? vehicleIds[0] : undefined;
  const vehicleNames = plans.map(({ source, target }) => (target ?? source.vehicle).name);
  const destination = onlyVehicleId ? vehicleNames[0] : formatCount(plans.length, 'vehicle');
  const reviewCount = countReviewMarks(plans);
  const reviewSentence =
    reviewCount > 0
      ? ` ${formatCount(reviewCount, 'refuel is', 'refuels are')} marked for review.`
      : '';

  function openCarLog(): void {
    const params = onlyVehicleId
      ? ({ screen: 'VehicleDetail', params: { vehicleId: onlyVehicleId }, initial: false } as const)
      : ({ screen: 'Vehicles' } as const);
    navigation.navigate(
      'Tabs',
      { screen: 'LogsTab', params: { ...params, pop: true } },
      { pop: true },
    );
  }

  return (
    <EmptyState
      icon="checkmark-circle"
      color="car"
      title={`${formatCount(countNewRecords(plans), 'record')} imported`}
      message={`Added to ${destination}.${reviewSentence}`}
      action={{ label: onlyVehicleId ? 'Show vehicle' : 'Show vehicles', onPress: openCarLog }}
    >
      <Button label="Import another file" variant="plain" color="car" onPress={onChooseFile} />
    </EmptyState>
  );
}
