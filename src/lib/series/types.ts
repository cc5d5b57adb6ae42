import type { Instant } from '../dates/calendarDate';
import type { Schedule } from './schedule';

export type StoredEvent = { id: string; schedule: Schedule };

/** A stored event that replaces or cancels the occurrence of its master at `originalStart`. */
export type SeriesException = StoredEvent & { originalStart: Instant; isCancelled: boolean };

/** An event that does not recur is a series with one occurrence. */
export type Series = {
  master: StoredEvent;
  exceptions: SeriesException[];
  /** If false, an edited occurrence is excluded from `master` and becomes an independent event. */
  canAddExceptions: boolean;
};

/** One step of a change to a series. "Content" is every field other than the schedule. */
export type SeriesWrite =
  /** Applies the content changes to event `id`, and `schedule` if it is given. */
  | { type: 'edit'; id: string; schedule?: Schedule }
  /** Inserts a copy of event `id` with the content changes; with `originalStart`, as its exception. */
  | { type: 'copy'; id: string; schedule: Schedule; originalStart?: Instant }
  /** Replaces the schedule of event `id` and keeps its content. */
  | { type: 'reschedule'; id: string; schedule: Schedule }
  /** Cancels the occurrence at `originalStart`, where `id` is the master or the existing exception. */
  | { type: 'cancel'; id: string; originalStart: Instant }
  | { type: 'delete'; id: string };
