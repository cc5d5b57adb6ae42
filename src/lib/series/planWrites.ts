import type { EventDraft, OccurrenceReference, RecurrenceScope } from '../calendar/types';
import type { Instant } from '../dates/calendarDate';
import { changeOccurrence, changeSchedule } from './changeSchedule';
import { assertScopeAllowsChanges } from './errors';
import {
  excludeStarts,
  extractOccurrence,
  getOccurrenceTiming,
  isRecurringSchedule,
  type Schedule,
  toScheduleInstant,
} from './schedule';
import { restoreRuleTime, splitSchedule } from './splitSchedule';
import type { Series, SeriesException, SeriesWrite, StoredEvent } from './types';

/** The occurrence that the user chose. `id` is that of its exception, or of the master. */
type Selection = StoredEvent & { originalStart: Instant; isException: boolean };

export type SeriesUpdate = {
  occurrence: OccurrenceReference;
  changes: Partial<EventDraft>;
  scope: RecurrenceScope;
  deviceTimeZone: string;
};

function selectOccurrence(
  { master, exceptions }: Series,
  occurrence: OccurrenceReference,
): Selection {
  const exception = exceptions.find(({ id }) => id === occurrence.id);
  if (exception) return { ...exception, isException: true };
  const originalStart = toScheduleInstant(occurrence.start);
  const schedule = extractOccurrence(master.schedule, originalStart);
  return { id: master.id, schedule, originalStart, isException: false };
}

function listFutureExceptions(series: Series, selection: Selection): SeriesException[] {
  return series.exceptions.filter(({ originalStart }) => originalStart >= selection.originalStart);
}

function planExclusion({ id, schedule }: StoredEvent, start: Instant): SeriesWrite {
  return { type: 'reschedule', id, schedule: excludeStarts(schedule, [start]) };
}

function planFutureDeletion(series: Series, selection: Selection): SeriesWrite[] {
  const { id, schedule } = series.master;
  const { past } = splitSchedule(schedule, selection.originalStart);
  return [
    ...listFutureExceptions(series, selection).map(planDeletion),
    past ? { type: 'reschedule', id, schedule: past } : planDeletion(series.master),
  ];
}

function planDeletion({ id }: StoredEvent): SeriesWrite {
  return { type: 'delete', id };
}

/** Returns the writes that delete `occurrence`, and all later ones if `scope` is `future`. */
export function planSeriesDeletion(
  series: Series,
  occurrence: OccurrenceReference,
  scope: RecurrenceScope,
): SeriesWrite[] {
  const selection = selectOccurrence(series, occurrence);
  const { id, originalStart, isException } = selection;
  if (!isRecurringSchedule(series.master.schedule)) return [planDeletion(selection)];
  if (scope === 'future') return planFutureDeletion(series, selection);
  if (series.canAddExceptions) return [{ type: 'cancel', id, originalStart }];
  const exclusion = planExclusion(series.master, originalStart);
  return isException ? [planDeletion(selection), exclusion] : [exclusion];
}

/** Plans the update of a stored event that has one occurrence. */
function planSingleUpdate({ id, schedule }: StoredEvent, update: SeriesUpdate): SeriesWrite {
  const { changes, deviceTimeZone } = update;
  if (!changes.timing && !changes.recurrenceRule) return { type: 'edit', id };
  const changed = changeSchedule(schedule, schedule.start, changes, deviceTimeZone);
  return { type: 'edit', id, schedule: changed.schedule };
}

function changeSelection({ schedule }: Selection, update: SeriesUpdate): Schedule {
  return changeOccurrence(schedule, schedule.start, update.changes, update.deviceTimeZone);
}

function planRuleRemoval(
  series: Series,
  selection: Selection,
  update: SeriesUpdate,
): SeriesWrite[] {
  const { id, originalStart, isException } = selection;
  const schedule = changeSelection(selection, update);
  if (isException || splitSchedule(series.master.schedule, originalStart).past) {
    return [{ type: 'copy', id, schedule }, ...planFutureDeletion(series, selection)];
  }
  const deletions = listFutureExceptions(series, selection).map(planDeletion);
  return [...deletions, { type: 'edit', id, schedule }];
}

function planFutureUpdate(
  series: Series,
  selection: Selection,
  update: SeriesUpdate,
): SeriesWrite[] {
  const { master } = series;
  const { recurrenceRule } = update.changes;
  const selectionSchedule = changeSelection(selection, update);
  // A new rule refers to the selected occurrence as displayed, which an exception may have moved.
  const timing = recurrenceRule
    ? getOccurrenceTiming(selectionSchedule, selectionSchedule.start)
    : update.changes.timing;
  const { past, future } = splitSchedule(master.schedule, selection.originalStart);
  const keepsStart = !timing || (!recurrenceRule && timing.start === selection.originalStart);
  const { schedule, mapStart } = changeSchedule(
    keepsStart ? restoreRuleTime(future, master.schedule) : future,
    selection.originalStart,
    { timing, recurrenceRule },
    update.deviceTimeZone,
  );
  const exceptions = listFutureExceptions(series, selection);
  const visibleExceptions = exceptions.filter(({ isCancelled }) => !isCancelled);
  if (!past && !timing) {
    return [master, ...visibleExceptions].map(({ id }) => ({ type: 'edit', id }));
  }

  function getExceptionSchedule(exception: SeriesException): Schedule {
    if (exception.id === selection.id) return selectionSchedule;
    const { start, duration } = exception.schedule;
    const hasOwnTiming = start !== exception.originalStart || duration !== future.duration;
    return hasOwnTiming ? exception.schedule : extractOccurrence(schedule, mapStart(start));
  }

  // An account identifies an exception by its master and original start, so neither can change.
  // Each one becomes an exclusion and, unless it is cancelled, an independent event.
  const copies = visibleExceptions.map((exception): SeriesWrite => ({
    type: 'copy',
    id: exception.id,
    schedule: getExceptionSchedule(exception),
  }));
  const exceptionStarts = exceptions.map(({ originalStart }) => mapStart(originalStart));
  const futureMaster = { id: master.id, schedule: excludeStarts(schedule, exceptionStarts) };
  return past
    ? [{ type: 'copy', ...futureMaster }, ...copies, ...planFutureDeletion(series, selection)]
    : [...copies, ...exceptions.map(planDeletion), { type: 'edit', ...futureMaster }];
}

/**
 * Returns the writes that apply `update` to `series`. Exactly one `edit` or `copy` has the id of
 * `update.occurrence`, and its result contains the changed occurrence.
 */
export function planSeriesUpdate(series: Series, update: SeriesUpdate): SeriesWrite[] {
  const selection = selectOccurrence(series, update.occurrence);
  const { id, originalStart, isException } = selection;
  if (!isRecurringSchedule(series.master.schedule)) return [planSingleUpdate(selection, update)];
  assertScopeAllowsChanges(update.scope, update.changes);
  if (update.changes.recurrenceRule === null) return planRuleRemoval(series, selection, update);
  if (update.scope === 'future') return planFutureUpdate(series, selection, update);
  if (isException) return [planSingleUpdate(selection, update)];

  const schedule = changeSelection(selection, update);
  return series.canAddExceptions
    ? [{ type: 'copy', id, schedule, originalStart }]
    : [{ type: 'copy', id, schedule }, planExclusion(series.master, originalStart)];
}
