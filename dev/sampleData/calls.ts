import {
  CALL_DIRECTIONS,
  type CallDirection,
  type CallDraft,
  type CallEntry,
} from '../../src/lib/calls/types';
import { createRange } from '../../src/lib/collections';
import { addCalendarDays, type CalendarDate, toInstant } from '../../src/lib/dates/calendarDate';
import type { DevScenario } from '../scenario';
import { createTypicalContacts } from './contacts';
import { createRandom, type Random } from './random';
import type { SampleOptions } from './sampleOptions';

type Caller = Pick<CallEntry, 'contactId' | 'name' | 'number'>;
type RecentCall = [
  daysAgo: number,
  time: string,
  name: string,
  direction: CallDirection,
  durationMin: number,
  notes?: string,
];

const HISTORY_CALL_COUNTS = { typical: 140, longText: 140, large: 20_000 };

const BUSINESSES: Caller[] = [
  { contactId: null, name: 'Mill Lane Dental', number: '+44 20 7946 0321' },
  { contactId: null, name: 'Harbour Lettings', number: '020 7946 0480' },
  { contactId: null, name: 'Tyre centre', number: '020 7946 0205' },
];

const RECENT_CALLS: RecentCall[] = [
  [
    0,
    '08:12',
    'Jonas Weber',
    'outgoing',
    12,
    'Wants the quote with oak instead\nNeeds it by four today.',
  ],
  [2, '15:47', 'Mill Lane Dental', 'missed', 0],
  [4, '17:05', 'Priya Raman', 'incoming', 4, 'Delivery moved to the 19th'],
  [4, '11:20', 'Harbour Lettings', 'outgoing', 7, 'Key is with the neighbour'],
  [9, '19:30', 'Astrid Holm', 'incoming', 48],
  [9, '10:02', 'Tyre centre', 'outgoing', 3, 'Winter set is in stock'],
];

const LONG_TEXT_CALLS: RecentCall[] = [
  [
    0,
    '09:30',
    'Maximiliana Wolfeschlegelsteinhausen-Featherstonehaugh',
    'incoming',
    1380,
    'Went through every drawer, hinge and handle of the dressing room twice, then asked for a third set of samples in smoked oak.\nCall her architect before ordering anything.',
  ],
  [
    1,
    '16:10',
    '佐々木 美咲',
    'outgoing',
    125,
    '展示会のブースの寸法と搬入時間を確認しました。来週もう一度連絡します。',
  ],
];

const HISTORY_NOTES = [
  'Agreed the measurements for the alcove',
  'Asked for a second finish sample',
  'Site visit moved to the afternoon',
  'Deposit goes out this week',
  'Happy with the drawings\nWould like brass handles after all.',
  'Needs the invoice again',
  'Park in the yard behind the house',
  null,
  null,
  null,
];

function listCallers(today: CalendarDate): Caller[] {
  return createTypicalContacts(today).map(({ id, displayName, phoneNumber = null }) => ({
    contactId: id,
    name: displayName,
    number: phoneNumber,
  }));
}

function toEntry(draft: CallDraft, id: string): CallEntry {
  return { ...draft, id, createdAt: draft.at };
}

function createRecentCalls(rows: RecentCall[], today: CalendarDate): CallEntry[] {
  const callers = [...listCallers(today), ...BUSINESSES];
  return rows.map(([daysAgo, time, name, direction, durationMin, notes = null], index) => {
    const caller = callers.find((candidate) => candidate.name === name);
    const at = new Date(`${addCalendarDays(today, -daysAgo)}T${time}`).getTime();
    const draft = {
      contactId: null,
      number: null,
      ...caller,
      name,
      direction,
      at,
      durationMin,
      notes,
    };
    return toEntry(draft, `recent-call-${index}`);
  });
}

/** Returns calls in working hours, from ten days to a year before `today`. */
export function createCallHistory(count: number, today: CalendarDate, random: Random): CallEntry[] {
  const callers = listCallers(today);
  const directions = [...CALL_DIRECTIONS, 'incoming', 'outgoing', 'outgoing'] as const;
  return createRange(0, count).map((index) => {
    const direction = random.pickItem(directions);
    const isMissed = direction === 'missed';
    const date = addCalendarDays(today, -random.nextInteger(10, 365));
    const draft = {
      ...random.pickItem(callers),
      direction,
      at: toInstant(date, random.nextInteger(8 * 60, 19 * 60)),
      durationMin: isMissed ? 0 : random.nextInteger(1, 25),
      notes: isMissed ? null : random.pickItem(HISTORY_NOTES),
    };
    return toEntry(draft, `call-${index}`);
  });
}

export function createCallsSample({ today, variant }: SampleOptions): DevScenario {
  const rows = variant === 'longText' ? [...LONG_TEXT_CALLS, ...RECENT_CALLS] : RECENT_CALLS;
  const history = createCallHistory(HISTORY_CALL_COUNTS[variant], today, createRandom(3));
  return { calls: [...createRecentCalls(rows, today), ...history] };
}
