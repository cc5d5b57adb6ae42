import { normalizeText } from '../text';
import { omitStoredRecords } from './duplicates';
import type { SourceLog } from './sourceLog';
import { getRecordCount, type VehicleLog } from './vehicleLog';

export type TargetOptions = {
  /** The user's choices by source vehicle id: a stored vehicle's id, or null for a new vehicle. */
  chosenTargetIds?: Record<string, string | null>;
  /** The stored vehicle from whose screen the import was opened. */
  openedVehicleId?: string;
};

/** Kilowatt-hours and litres cannot share a vehicle. */
export function canReceive({ vehicle }: VehicleLog, source: SourceLog): boolean {
  const isElectric = vehicle.fuelType === 'electric';
  return source.refuels.length === 0 || isElectric === (source.vehicle.fuelType === 'electric');
}

function findByName(source: SourceLog, candidates: VehicleLog[]): VehicleLog | undefined {
  if (!source.isNamed) return undefined;
  const name = normalizeText(source.vehicle.name);
  return candidates.find(({ vehicle }) => normalizeText(vehicle.name) === name);
}

/** Finds the vehicle that received an earlier import of the same history, whatever its name. */
async function findByRecords(
  source: SourceLog,
  candidates: VehicleLog[],
): Promise<VehicleLog | undefined> {
  const sourceCount = getRecordCount(source);
  for (const candidate of candidates) {
    const sharedCount = sourceCount - getRecordCount(await omitStoredRecords(source, candidate));
    if (sharedCount > Math.min(sourceCount, getRecordCount(candidate)) / 2) return candidate;
  }
  return undefined;
}

/** Applies to the only vehicle of a file. */
function findByContext(
  source: SourceLog,
  candidates: VehicleLog[],
  openedVehicleId: string | undefined,
): VehicleLog | undefined {
  const openedLog = candidates.find(({ vehicle }) => vehicle.id === openedVehicleId);
  if (openedLog || source.isNamed || source.refuels.length > 0) return openedLog;
  // A separate costs file names no vehicle, and follows the refuels file that created one.
  return candidates.findLast(({ vehicle }) => !vehicle.archived);
}

/**
 * Returns the stored log that receives each source; undefined stands for a new vehicle. Unless the
 * user chooses so, no two sources share a target. `storedLogs` are in the order of their creation.
 */
export async function assignTargets(
  sources: SourceLog[],
  storedLogs: VehicleLog[],
  { chosenTargetIds = {}, openedVehicleId }: TargetOptions,
): Promise<Map<SourceLog, VehicleLog | undefined>> {
  const targets = new Map<SourceLog, VehicleLog | undefined>();
  const listCandidates = (source: SourceLog): VehicleLog[] =>
    storedLogs.filter((log) => canReceive(log, source) && ![...targets.values()].includes(log));
  const listUnassigned = (): SourceLog[] => sources.filter((source) => !targets.has(source));

  for (const source of sources) {
    const chosenId = chosenTargetIds[source.vehicle.id];
    const chosenLog = storedLogs.find(({ vehicle }) => vehicle.id === chosenId);
    if (chosenId !== undefined) targets.set(source, chosenLog);
  }
  for (const source of listUnassigned()) {
    const namedLog = findByName(source, listCandidates(source));
    if (namedLog) targets.set(source, namedLog);
  }
  for (const source of listUnassigned()) {
    const candidates = listCandidates(source);
    const fallbackLog =
      sources.length === 1 ? findByContext(source, candidates, openedVehicleId) : undefined;
    targets.set(source, (await findByRecords(source, candidates)) ?? fallbackLog);
  }
  return targets;
}
