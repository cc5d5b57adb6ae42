import type { CostItem, Refuel, Trip, Vehicle } from '../../src/lib/vehicles/types';

/** `date` is an instant or a local ISO date-time. */
type Overrides<Item> = Partial<Omit<Item, 'date'>> & { date?: string | number };

let recordCount = 0;

function buildRecordFields({ id, vehicleId, date }: Overrides<Trip | Refuel | CostItem>) {
  recordCount += 1;
  return {
    id: id ?? `record-${recordCount}`,
    vehicleId: vehicleId ?? 'golf',
    date: new Date(date ?? '2026-06-01T09:00').getTime(),
  };
}

export function buildVehicle(overrides: Partial<Vehicle> = {}): Vehicle {
  return {
    id: 'golf',
    name: 'Golf',
    plate: null,
    fuelType: 'petrol',
    initialOdometer: 0,
    archived: false,
    ...overrides,
  };
}

export function buildTrip(overrides: Overrides<Trip> = {}): Trip {
  return {
    fromPlace: 'Home',
    toPlace: 'Studio',
    odoStart: 10_000,
    odoEnd: 10_020,
    purpose: 'private',
    notes: null,
    ...overrides,
    ...buildRecordFields(overrides),
  };
}

export function buildRefuel(overrides: Overrides<Refuel> = {}): Refuel {
  return {
    odometer: 10_000,
    litres: 40,
    totalPrice: 70,
    fullTank: true,
    station: null,
    notes: null,
    isPreviousRefuelMissing: false,
    needsReview: false,
    ...overrides,
    ...buildRecordFields(overrides),
  };
}

/** Builds one refuel a day from 1 May 2026. */
export function buildDailyRefuels(...overridesList: Overrides<Refuel>[]): Refuel[] {
  return overridesList.map((overrides, index) =>
    buildRefuel({ date: new Date(2026, 4, 1 + index, 9).getTime(), ...overrides }),
  );
}

export function buildCost(overrides: Overrides<CostItem> = {}): CostItem {
  return {
    category: 'service',
    amount: 100,
    notes: null,
    ...overrides,
    ...buildRecordFields(overrides),
  };
}
