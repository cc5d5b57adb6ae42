import type { NumberFormatters } from '../locale/numberFormatters';
import type { Settings } from '../settings/settings';
import type { FuelType, Refuel } from './types';
import {
  type ConsumptionUnit,
  type DisplayUnit,
  DISTANCE_UNITS,
  getConsumptionUnit,
  getQuantityUnit,
  type UnitSettings,
} from './units';

const MIN_ROUNDED_TOTAL = 1000;

/** Each function takes stored values and formats them in the user's units and currency. */
export type VehicleFormatters = {
  distanceUnit: DisplayUnit;
  getQuantityUnit: (fuelType: FuelType) => DisplayUnit;
  getConsumptionUnit: (fuelType: FuelType) => ConsumptionUnit;
  /** "48,210" or "12.4". */
  formatDistanceValue: (distanceKm: number) => string;
  /** "48,210 km". */
  formatDistance: (distanceKm: number) => string;
  /** "35.0 L". */
  formatQuantity: (litres: number, fuelType: FuelType) => string;
  /** "7.0". */
  formatConsumptionValue: (litresPer100Km: number, fuelType: FuelType) => string;
  /** "7.0 L/100 km". */
  formatConsumption: (litresPer100Km: number, fuelType: FuelType) => string;
  /** "€60.55". */
  formatAmount: (amount: number) => string;
  /** "€60.55", or "€2,914" if `grandTotal`, which defaults to `amount`, is 1,000 or more. */
  formatTotal: (amount: number, grandTotal?: number) => string;
  /** "€1.730 per L". */
  formatUnitPrice: (refuel: Pick<Refuel, 'litres' | 'totalPrice'>, fuelType: FuelType) => string;
  /** "€0.20 per km". */
  formatCostPerDistance: (costPerKm: number) => string;
};

export function createVehicleFormatters(
  settings: UnitSettings & Pick<Settings, 'currency'>,
  { formatNumber, formatMoney }: NumberFormatters,
): VehicleFormatters {
  const { currency, volumeUnit } = settings;
  const distanceUnit = DISTANCE_UNITS[settings.unit];

  function formatDistanceValue(distanceKm: number): string {
    return formatNumber(distanceKm / distanceUnit.factor, 0, 1);
  }

  function formatConsumptionValue(litresPer100Km: number, fuelType: FuelType): string {
    const { convertFromMetric } = getConsumptionUnit(fuelType, settings);
    return formatNumber(convertFromMetric(litresPer100Km), 1);
  }

  return {
    distanceUnit,
    formatDistanceValue,
    formatConsumptionValue,
    getQuantityUnit: (fuelType) => getQuantityUnit(fuelType, volumeUnit),
    getConsumptionUnit: (fuelType) => getConsumptionUnit(fuelType, settings),
    formatDistance: (distanceKm) => `${formatDistanceValue(distanceKm)} ${distanceUnit.symbol}`,
    formatQuantity: (litres, fuelType) => {
      const { symbol, factor } = getQuantityUnit(fuelType, volumeUnit);
      return `${formatNumber(litres / factor, 1, 2)} ${symbol}`;
    },
    formatConsumption: (litresPer100Km, fuelType) => {
      const { symbol } = getConsumptionUnit(fuelType, settings);
      return `${formatConsumptionValue(litresPer100Km, fuelType)} ${symbol}`;
    },
    formatAmount: (amount) => formatMoney(amount, currency),
    formatTotal: (amount, grandTotal = amount) =>
      formatMoney(amount, currency, grandTotal >= MIN_ROUNDED_TOTAL ? 0 : undefined),
    formatUnitPrice: ({ litres, totalPrice }, fuelType) => {
      const { symbol, factor } = getQuantityUnit(fuelType, volumeUnit);
      return `${formatMoney((totalPrice / litres) * factor, currency, 3)} per ${symbol}`;
    },
    formatCostPerDistance: (costPerKm) =>
      `${formatMoney(costPerKm * distanceUnit.factor, currency, 2)} per ${distanceUnit.symbol}`,
  };
}
