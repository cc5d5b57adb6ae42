import type { DistanceUnit, Settings, VolumeUnit } from '../settings/settings';
import type { FuelType } from './types';

export const KM_PER_MILE = 1.609344;
export const LITRES_PER_US_GALLON = 3.785411784;
export const LITRES_PER_UK_GALLON = 4.54609;

export type UnitSettings = Pick<Settings, 'unit' | 'volumeUnit'>;

export type DisplayUnit = {
  symbol: string;
  name: string;
  /** The stored value of one unit: kilometres, litres or kilowatt-hours. */
  factor: number;
};

export type ConsumptionUnit = {
  symbol: string;
  /** Converts from litres, or kilowatt-hours, per 100 km. */
  convertFromMetric: (consumption: number) => number;
};

export const DISTANCE_UNITS: Record<DistanceUnit, DisplayUnit> = {
  km: { symbol: 'km', name: 'Kilometres', factor: 1 },
  mi: { symbol: 'mi', name: 'Miles', factor: KM_PER_MILE },
};

const VOLUME_UNITS: Record<VolumeUnit, DisplayUnit> = {
  litres: { symbol: 'L', name: 'Litres', factor: 1 },
  usGallons: { symbol: 'gal', name: 'Gallons', factor: LITRES_PER_US_GALLON },
};

const ENERGY_UNIT: DisplayUnit = { symbol: 'kWh', name: 'Energy', factor: 1 };

export function getQuantityUnit(fuelType: FuelType, volumeUnit: VolumeUnit): DisplayUnit {
  return fuelType === 'electric' ? ENERGY_UNIT : VOLUME_UNITS[volumeUnit];
}

export function getConsumptionUnit(fuelType: FuelType, settings: UnitSettings): ConsumptionUnit {
  if (fuelType === 'electric') {
    const { symbol, factor } = DISTANCE_UNITS[settings.unit];
    return {
      symbol: `kWh/100 ${symbol}`,
      convertFromMetric: (consumption) => consumption * factor,
    };
  }
  if (settings.unit === 'km') {
    return { symbol: 'L/100 km', convertFromMetric: (consumption) => consumption };
  }
  const isUsGallon = settings.volumeUnit === 'usGallons';
  const litresPerGallon = isUsGallon ? LITRES_PER_US_GALLON : LITRES_PER_UK_GALLON;
  return {
    symbol: isUsGallon ? 'mpg (US)' : 'mpg (UK)',
    convertFromMetric: (consumption) => 100 / KM_PER_MILE / (consumption / litresPerGallon),
  };
}
