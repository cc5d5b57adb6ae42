import {
  addCalendarDays,
  type CalendarDate,
  listDates,
  toInstant,
  toLocalDate,
} from '../../src/lib/dates/calendarDate';
import type { CostItem, Refuel, Trip, TripPurpose } from '../../src/lib/vehicles/types';
import type { DevScenario } from '../scenario';
import { createRandom, type Random } from './random';
import type { SampleOptions } from './sampleOptions';
import { listVehicleProfiles, type VehicleProfile } from './vehicleProfiles';

/** Counted from the latest. Every further `UNRECORDED_TRIP_INTERVAL`th trip is missing too. */
const FIRST_UNRECORDED_TRIP = 4;
const UNRECORDED_TRIP_INTERVAL = 97;
const PARTIAL_REFUEL_INTERVAL = 7;
const MILLISECONDS_TO_STATION = 40 * 60_000;

function roundToHundredths(value: number): number {
  return Math.round(value * 100) / 100;
}

/** Returns a trip from home and its return for each day on which the vehicle is driven. */
function createTrips(profile: VehicleProfile, dates: CalendarDate[], random: Random): Trip[] {
  const { id: vehicleId, initialOdometer } = profile.vehicle;
  const trips: Trip[] = [];
  for (const date of dates) {
    if (random.nextInteger(1, 100) > profile.drivingDayPercentage) continue;
    const isWeekend = [0, 6].includes(toLocalDate(date).getDay());
    const purpose: TripPurpose = isWeekend ? 'private' : 'business';
    const { name, distanceKm, notes = null } = random.pickItem(profile.destinations[purpose]);
    const legs = [
      { fromPlace: 'Home', toPlace: name, hour: 8, notes },
      { fromPlace: name, toPlace: 'Home', hour: 16, notes: null },
    ];
    for (const { hour, ...leg } of legs) {
      const odoStart = trips.at(-1)?.odoEnd ?? initialOdometer;
      trips.push({
        ...leg,
        id: `${vehicleId}-trip-${trips.length}`,
        vehicleId,
        date: toInstant(date, hour * 60 + random.nextInteger(0, 18) * 5),
        odoStart,
        odoEnd: odoStart + distanceKm,
        purpose,
      });
    }
  }
  return trips;
}

/** Refuels after each `rangeKm` of `trips`. Consumption peaks in January. */
function createRefuels(profile: VehicleProfile, trips: Trip[], random: Random): Refuel[] {
  const refuels: Refuel[] = [];
  let missingLitres = 0;
  for (const { vehicleId, date, odoEnd } of trips) {
    const distanceKm = odoEnd - (refuels.at(-1)?.odometer ?? profile.vehicle.initialOdometer);
    if (distanceKm < profile.rangeKm) continue;
    const seasonalFactor = 1 + 0.055 * Math.cos((new Date(date).getMonth() / 6) * Math.PI);
    const factor = seasonalFactor + random.nextInteger(-15, 15) / 1000;
    missingLitres += (distanceKm / 100) * profile.litresPer100Km * factor;
    const fullTank = refuels.length % PARTIAL_REFUEL_INTERVAL !== PARTIAL_REFUEL_INTERVAL - 1;
    const litres = roundToHundredths(fullTank ? missingLitres : Math.round(missingLitres * 0.6));
    missingLitres -= litres;
    const unitPrice = (profile.unitPrice * random.nextInteger(95, 105)) / 100;
    refuels.push({
      id: `${vehicleId}-refuel-${refuels.length}`,
      vehicleId,
      date: date + MILLISECONDS_TO_STATION,
      odometer: odoEnd,
      litres,
      totalPrice: roundToHundredths(litres * unitPrice),
      fullTank,
      station: random.pickItem(profile.stations),
      notes: null,
      isPreviousRefuelMissing: false,
      needsReview: false,
    });
  }
  return refuels;
}

function createCosts(
  { vehicle, recurringCosts }: VehicleProfile,
  dates: CalendarDate[],
): CostItem[] {
  return dates.flatMap((date, dayIndex) =>
    recurringCosts
      .filter(({ intervalDays, firstDayIndex }) => dayIndex % intervalDays === firstDayIndex)
      .map(({ category, amount, notes }) => ({
        id: `${vehicle.id}-${category}-${date}`,
        vehicleId: vehicle.id,
        date: toInstant(date, 12 * 60),
        category,
        amount,
        notes,
      })),
  );
}

export function createVehiclesSample({ today, variant }: SampleOptions): DevScenario {
  const random = createRandom(7);
  const logs = listVehicleProfiles(variant).map((profile) => {
    const dates = listDates({
      start: addCalendarDays(today, profile.firstDayOffset),
      end: addCalendarDays(today, profile.endDayOffset),
    });
    const trips = createTrips(profile, dates, random);
    return {
      vehicle: profile.vehicle,
      trips: trips.filter(
        (_, index) => (trips.length - index) % UNRECORDED_TRIP_INTERVAL !== FIRST_UNRECORDED_TRIP,
      ),
      refuels: createRefuels(profile, trips, random),
      costs: createCosts(profile, dates),
    };
  });
  return {
    vehicles: logs.map((log) => log.vehicle),
    trips: logs.flatMap((log) => log.trips),
    refuels: logs.flatMap((log) => log.refuels),
    costs: logs.flatMap((log) => log.costs),
  };
}
