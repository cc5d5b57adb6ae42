import type { CostItem, TripPurpose, Vehicle } from '../../src/lib/vehicles/types';
import type { SampleOptions } from './sampleOptions';

type Destination = { name: string; distanceKm: number; notes?: string };

type RecurringCost = Pick<CostItem, 'category' | 'amount' | 'notes'> & {
  intervalDays: number;
  firstDayIndex: number;
};

/** The parameters from which a vehicle's sample history is generated. */
export type VehicleProfile = {
  vehicle: Vehicle;
  /** The history's days relative to today, with an exclusive end. */
  firstDayOffset: number;
  endDayOffset: number;
  drivingDayPercentage: number;
  destinations: Record<TripPurpose, Destination[]>;
  rangeKm: number;
  litresPer100Km: number;
  unitPrice: number;
  stations: string[];
  recurringCosts: RecurringCost[];
};

function createRecurringCost(
  category: CostItem['category'],
  amount: number,
  notes: string,
  firstDayIndex: number,
  intervalDays = 365,
): RecurringCost {
  return { category, amount, notes, firstDayIndex, intervalDays };
}

const ESTATE: VehicleProfile = {
  vehicle: {
    id: 'vehicle-golf',
    name: 'Golf Estate',
    plate: 'SN21 KXT',
    fuelType: 'petrol',
    initialOdometer: 33_400,
    archived: false,
  },
  firstDayOffset: -365,
  endDayOffset: 0,
  drivingDayPercentage: 85,
  destinations: {
    business: [
      { name: 'Studio', distanceKm: 9 },
      { name: '12 Harbour Road', distanceKm: 27, notes: 'Site survey' },
      { name: '8 Orchard Close', distanceKm: 18, notes: 'Kitchen fitting' },
      { name: 'Northgate Timber', distanceKm: 41, notes: 'Supplier visit' },
    ],
    private: [
      { name: 'Mill Lane', distanceKm: 6 },
      { name: 'Town square', distanceKm: 5 },
      { name: 'Sandy Bay', distanceKm: 58, notes: 'Family day out' },
    ],
  },
  rangeKm: 490,
  litresPer100Km: 6.5,
  unitPrice: 1.71,
  stations: ['Northgate Services', 'Harbour Fuels', 'Ring Road'],
  recurringCosts: [
    createRecurringCost('insurance', 612, 'Annual premium', 52),
    createRecurringCost('tax', 190, 'Road tax', 83),
    createRecurringCost('service', 389.5, 'Oil, filters and brake fluid', 270),
    createRecurringCost('repair', 74, 'Windscreen chip', 331),
    createRecurringCost('parking', 6.5, 'Harbour car park', 16, 23),
    createRecurringCost('toll', 4.2, 'Estuary bridge', 30, 53),
  ],
};

const ELECTRIC_CAR: VehicleProfile = {
  ...ESTATE,
  vehicle: {
    id: 'vehicle-zoe',
    name: 'Zoe',
    plate: 'EV72 LMA',
    fuelType: 'electric',
    initialOdometer: 12_150,
    archived: false,
  },
  drivingDayPercentage: 20,
  endDayOffset: -5,
  rangeKm: 190,
  litresPer100Km: 16.4,
  unitPrice: 0.31,
  stations: ['Home charger', 'Town square'],
  recurringCosts: [createRecurringCost('insurance', 428, 'Annual premium', 359)],
};

const ARCHIVED_VAN: VehicleProfile = {
  ...ESTATE,
  vehicle: {
    id: 'vehicle-transit',
    name: 'Old Transit',
    plate: 'BD13 RWE',
    fuelType: 'diesel',
    initialOdometer: 187_300,
    archived: true,
  },
  firstDayOffset: -425,
  endDayOffset: -365,
  litresPer100Km: 8.9,
};

const LONG_TEXT_DESTINATIONS: Destination[] = [
  {
    name: 'Llanfairpwllgwyngyllgogerychwyrndrobwllllantysiliogogogoch railway station',
    distanceKm: 1284.6,
    notes:
      'Measured the waiting room, the ticket office and both platforms for the new oak benches',
  },
  { name: '東京都千代田区丸の内一丁目', distanceKm: 967.3, notes: 'Встреча с заказчиком' },
];

const LONG_TEXT_LORRY: VehicleProfile = {
  ...ESTATE,
  vehicle: {
    id: 'vehicle-lorry',
    name: 'Mercedes-Benz Sprinter 519 CDI extra-long high-roof workshop',
    plate: '品川 500 さ 23-45 (temporary export plate)',
    fuelType: 'diesel',
    initialOdometer: 1_234_567.8,
    archived: false,
  },
  destinations: { business: LONG_TEXT_DESTINATIONS, private: LONG_TEXT_DESTINATIONS },
  rangeKm: 4000,
  litresPer100Km: 28,
  unitPrice: 1450,
  stations: ['Autobahnraststätte Fürholzen West an der A9 Richtung München'],
  recurringCosts: [
    createRecurringCost(
      'insurance',
      98_765_432.1,
      'Comprehensive cover for tools and trailer',
      360,
    ),
  ],
};

export function listVehicleProfiles(variant: SampleOptions['variant']): VehicleProfile[] {
  const mainProfile = {
    typical: ESTATE,
    large: { ...ESTATE, firstDayOffset: -365 * 12 },
    longText: LONG_TEXT_LORRY,
  }[variant];
  return [mainProfile, ELECTRIC_CAR, ARCHIVED_VAN];
}
