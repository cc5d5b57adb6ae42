// Distances are kilometres and volumes are litres, unrounded. Other units exist only for display.
import type { Instant } from '../dates/calendarDate';

export const FUEL_TYPES = ['petrol', 'diesel', 'electric', 'other'] as const;
export type FuelType = (typeof FUEL_TYPES)[number];

export const TRIP_PURPOSES = ['private', 'business'] as const;
export type TripPurpose = (typeof TRIP_PURPOSES)[number];

export const COST_CATEGORIES = [
  'service',
  'repair',
  'insurance',
  'tax',
  'parking',
  'toll',
  'other',
] as const;
export type CostCategory = (typeof COST_CATEGORIES)[number];

export const MAX_VEHICLE_NAME_LENGTH = 60;

export type Vehicle = {
  id: string;
  name: string;
  plate: string | null;
  fuelType: FuelType;
  initialOdometer: number;
  archived: boolean;
};

export type Trip = {
  id: string;
  vehicleId: string;
  date: Instant;
  fromPlace: string;
  toPlace: string;
  odoStart: number;
  odoEnd: number;
  purpose: TripPurpose;
  notes: string | null;
};

export type Refuel = {
  id: string;
  vehicleId: string;
  date: Instant;
  odometer: number;
  /** Kilowatt-hours for an electric vehicle. */
  litres: number;
  totalPrice: number;
  fullTank: boolean;
  station: string | null;
  notes: string | null;
  /** Whether an unrecorded refuel precedes this one, which leaves its interval without a figure. */
  isPreviousRefuelMissing: boolean;
  /** Set on an imported refuel that breaks the odometer order; saving it in the editor clears it. */
  needsReview: boolean;
};

export type CostItem = {
  id: string;
  vehicleId: string;
  date: Instant;
  category: CostCategory;
  amount: number;
  notes: string | null;
};

export type VehicleRecord =
  ({ kind: 'trip' } & Trip) | ({ kind: 'refuel' } & Refuel) | ({ kind: 'cost' } & CostItem);

export type RecordKind = VehicleRecord['kind'];

/** A record in a list that mixes vehicles. */
export type WithVehicle<Item> = Item & { vehicle: Vehicle };
