import { useMemo } from 'react';
import { createVehicleFormatters, type VehicleFormatters } from '../../lib/vehicles/formatters';
import { useFormatters } from '../locale';
import { useSettings } from '../settings';

export function useVehicleFormatters(): VehicleFormatters {
  const settings = useSettings();
  const formatters = useFormatters();
  return useMemo(() => createVehicleFormatters(settings, formatters), [settings, formatters]);
}
