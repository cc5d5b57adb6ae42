import { joinDetails } from '../text';
import type { CostCategory, FuelType, Trip, TripPurpose, Vehicle } from './types';

export const FUEL_TYPE_LABELS: Record<FuelType, string> = {
  petrol: 'Petrol',
  diesel: 'Diesel',
  electric: 'Electric',
  other: 'Other',
};

export const TRIP_PURPOSE_LABELS: Record<TripPurpose, string> = {
  private: 'Private',
  business: 'Business',
};

export const COST_CATEGORY_LABELS: Record<CostCategory, string> = {
  service: 'Service',
  repair: 'Repair',
  insurance: 'Insurance',
  tax: 'Tax',
  parking: 'Parking',
  toll: 'Toll',
  other: 'Other',
};

export function formatRoute({ fromPlace, toPlace }: Pick<Trip, 'fromPlace' | 'toPlace'>): string {
  return `${fromPlace} → ${toPlace}`;
}

/** "SN21 KXT · Diesel". */
export function describeVehicle({ plate, fuelType }: Vehicle): string {
  return joinDetails([plate, FUEL_TYPE_LABELS[fuelType]]);
}
