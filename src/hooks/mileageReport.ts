import type { UseQueryResult } from '@tanstack/react-query';
import { useCallback } from 'react';
import { useStore } from 'zustand';
import { listTrips } from '../db/vehicles/trips';
import { getReportFileName } from '../lib/report/fileName';
import { type MileageReport, renderReportHtml } from '../lib/report/reportHtml';
import { formatPeriod } from '../lib/vehicles/periods';
import type { Trip } from '../lib/vehicles/types';
import { useServices } from '../services/services';
import { useStores } from '../store/stores';
import { lightTheme } from '../theme';
import { useToday } from './clock';
import { useFormatters, useRegion } from './locale';
import { useSaveState } from './saveState';
import { useSettings } from './settings';
import { useCarLogQuery } from './vehicles/carLog';

/** Returns all trips of a vehicle, oldest first. */
export function useVehicleTrips(vehicleId: string): UseQueryResult<Trip[]> {
  return useCarLogQuery(['vehicleTrips', vehicleId], (orm) => listTrips(orm, { vehicleId }));
}

export function useSavedRatePerKm(): number | null {
  return useStore(useStores().localState, (state) => state.mileageRatePerKm);
}

export function useSaveRatePerKm(): (ratePerKm: number | null) => void {
  const saveLocalState = useSaveState(useStores().localState);
  return useCallback((mileageRatePerKm) => saveLocalState({ mileageRatePerKm }), [saveLocalState]);
}

/** Returns a function that renders a report as a PDF and opens the share sheet. */
export function useShareReport(): (report: MileageReport) => Promise<void> {
  const { files } = useServices();
  const { formatDate } = useFormatters();
  const settings = useSettings();
  const region = useRegion();
  const today = useToday();
  return async (report) =>
    files.sharePdf({
      name: getReportFileName(report.vehicle.name, formatPeriod(report.period, formatDate)),
      html: renderReportHtml(report, { settings, region, today, colors: lightTheme.colors }),
    });
}
