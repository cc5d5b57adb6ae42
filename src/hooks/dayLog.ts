// Each hook reads the whole week of its date, so that Week and Day share one query for each kind.
import type { CalendarDate } from '../lib/dates/calendarDate';
import { getWeekRange } from '../lib/dates/ranges';
import {
  calculateLogTotals,
  listLogEntries,
  type LogEntry,
  type LogTotals,
} from '../lib/dayLog/logEntries';
import { useCallsInRange } from './calls';
import { useSettings } from './settings';
import { useCostsInRange } from './vehicles/costs';
import { useRefuelsInRange } from './vehicles/refuels';
import { useTripsInRange } from './vehicles/trips';

type DayLogQuery = {
  /** The entries of the kinds that have loaded. */
  entries: LogEntry[];
  /** Whether every kind has loaded. */
  isSuccess: boolean;
  isError: boolean;
  refetch: () => void;
};

/** A total is 0 while its records load, if they fail to load, and without their add-on. */
export function useLogTotals(date: CalendarDate): LogTotals {
  const week = getWeekRange(date, useSettings().weekStart);
  const { data: calls = [] } = useCallsInRange(week);
  const { data: trips = [] } = useTripsInRange(week);
  return calculateLogTotals({ calls, trips }, date);
}

/** Returns the calls, trips, refuels and costs of `date`, for the add-ons that are owned. */
export function useDayLog(date: CalendarDate): DayLogQuery {
  const week = getWeekRange(date, useSettings().weekStart);
  const callsQuery = useCallsInRange(week);
  const tripsQuery = useTripsInRange(week);
  const refuelsQuery = useRefuelsInRange(week);
  const costsQuery = useCostsInRange(week);
  const queries = [callsQuery, tripsQuery, refuelsQuery, costsQuery];
  const records = {
    calls: callsQuery.data ?? [],
    trips: tripsQuery.data ?? [],
    refuels: refuelsQuery.data ?? [],
    costs: costsQuery.data ?? [],
  };
  return {
    entries: listLogEntries(records, date),
    isSuccess: queries.every(({ isSuccess }) => isSuccess),
    isError: queries.some(({ isError }) => isError),
    refetch: () => queries.forEach((query) => void query.refetch()),
  };
}
