import { sumBy } from '../collections';
import type { Vehicle } from '../vehicles/types';
import { omitStoredRecords } from './duplicates';
import { markForReview } from './reviewMarks';
import type { SourceLog } from './sourceLog';
import { assignTargets, canReceive, type TargetOptions } from './targets';
import { getRecordCount, type RecordLists, type VehicleLog } from './vehicleLog';

/** What an import does with one vehicle of the file. */
export type VehiclePlan = {
  source: SourceLog;
  /** Null if the import creates the source's vehicle. */
  target: Vehicle | null;
  /** The stored vehicles that the user can choose as `target`. */
  selectableTargets: Vehicle[];
  /** The records that `target` does not have yet. */
  newRecords: RecordLists;
};

export async function planImport(
  sources: SourceLog[],
  storedLogs: VehicleLog[],
  options: TargetOptions,
): Promise<VehiclePlan[]> {
  const targets = await assignTargets(sources, storedLogs, options);
  const assignedLogs = new Set(targets.values());
  const plans: VehiclePlan[] = [];
  for (const source of sources) {
    const targetLog = targets.get(source);
    const { refuels, costs, trips } = targetLog
      ? await omitStoredRecords(source, targetLog)
      : source;
    plans.push({
      source,
      target: targetLog?.vehicle ?? null,
      selectableTargets: storedLogs
        .filter((log) => {
          const isAvailable = !log.vehicle.archived && !assignedLogs.has(log);
          return log === targetLog || (isAvailable && canReceive(log, source));
        })
        .map((log) => log.vehicle),
      newRecords: { refuels: markForReview(refuels, targetLog?.refuels ?? []), costs, trips },
    });
  }
  return plans;
}

export function countNewRecords(plans: VehiclePlan[]): number {
  return sumBy(plans, (plan) => getRecordCount(plan.newRecords));
}

export function countDuplicates(plans: VehiclePlan[]): number {
  return sumBy(plans, (plan) => getRecordCount(plan.source)) - countNewRecords(plans);
}

export function countReviewMarks(plans: VehiclePlan[]): number {
  return plans.flatMap((plan) => plan.newRecords.refuels).filter((refuel) => refuel.needsReview)
    .length;
}
