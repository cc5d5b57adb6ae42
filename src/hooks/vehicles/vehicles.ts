import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import {
  deleteVehicle,
  listVehicles,
  listVehiclesByLastTrip,
  saveVehicle,
} from '../../db/vehicles/vehicles';
import type { Vehicle } from '../../lib/vehicles/types';
import { useDatabase } from '../database';
import { CAR_LOG_KEY, useCarLogQuery, useCarLogWrite } from './carLog';

function useVehiclesQuery<Data>(select: (vehicles: Vehicle[]) => Data): UseQueryResult<Data> {
  const { orm } = useDatabase();
  return useQuery({
    queryKey: [...CAR_LOG_KEY, 'vehicles'],
    queryFn: () => listVehicles(orm),
    select,
  });
}

/** Returns all vehicles, archived ones too. */
export function useVehicles(): UseQueryResult<Vehicle[]> {
  return useVehiclesQuery((vehicles) => vehicles);
}

/** The data is null if no vehicle has `id`. */
export function useVehicle(id: string | undefined): UseQueryResult<Vehicle | null> {
  return useVehiclesQuery((vehicles) => vehicles.find((vehicle) => vehicle.id === id) ?? null);
}

/** Returns a picker's vehicles, last driven first. Only `selectedId` may be an archived one. */
export function useSelectableVehicles(selectedId: string | undefined): UseQueryResult<Vehicle[]> {
  return useCarLogQuery(['selectableVehicles', selectedId], async (orm) =>
    (await listVehiclesByLastTrip(orm)).filter(
      ({ id, archived }) => !archived || id === selectedId,
    ),
  );
}

export function useSaveVehicle(): (vehicle: Vehicle) => Promise<void> {
  return useCarLogWrite(saveVehicle);
}

export function useDeleteVehicle(): (id: string) => Promise<void> {
  return useCarLogWrite(deleteVehicle);
}
