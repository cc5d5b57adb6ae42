import {
  and,
  desc,
  eq,
  getTableColumns,
  gte,
  inArray,
  isNotNull,
  lt,
  max,
  or,
  type SQL,
  sql,
  type SQLWrapper,
} from 'drizzle-orm';
import { getIndexedDigits, getSearchDigits } from '../lib/calls/phoneNumbers';
import type { CallEntry, LoggedNumber } from '../lib/calls/types';
import { normalizeName } from '../lib/contacts/names';
import { type DateRange, toInstant } from '../lib/dates/calendarDate';
import { normalizeText } from '../lib/text';
import type { Orm } from './database';
import { insertRows } from './insertRows';
import { calls } from './schema/calls';

const PAGE_SIZE = 50;

/** Each word adds a level to the expression tree, whose depth SQLite limits. */
const MAX_SEARCH_WORD_COUNT = 50;

const { normalizedName, normalizedNotes, numberDigits, ...entryColumns } = getTableColumns(calls);

/** The sort key of the last entry of the previous page. */
export type CallCursor = Pick<CallEntry, 'at' | 'id'>;

export type CallPage = { entries: CallEntry[]; nextCursor: CallCursor | null };

function toRow(entry: CallEntry): typeof calls.$inferInsert {
  return {
    ...entry,
    normalizedName: normalizeName(entry.name),
    normalizedNotes: normalizeText(entry.notes ?? ''),
    numberDigits: entry.number ? getIndexedDigits(entry.number) : '',
  };
}

/** Unlike LIKE, `instr` has no wildcards. */
function buildContains(column: SQLWrapper, text: string): SQL {
  return sql`instr(${column}, ${text}) > 0`;
}

/** Matches a call whose name and notes have every word, or whose number has the digits. */
function buildSearchCondition(searchText: string): SQL | undefined {
  const words = normalizeName(searchText).split(' ', MAX_SEARCH_WORD_COUNT).filter(Boolean);
  const wordConditions = words.map((word) =>
    or(buildContains(normalizedName, word), buildContains(normalizedNotes, word)),
  );
  const digits = getSearchDigits(searchText);
  return or(and(...wordConditions), digits ? buildContains(numberDigits, digits) : undefined);
}

/** Returns the calls after `cursor` that match `searchText`, newest first. Blank text matches all. */
export async function listCallPage(
  orm: Orm,
  searchText: string,
  cursor: CallCursor | null,
): Promise<CallPage> {
  const cursorCondition = cursor
    ? sql`(${calls.at}, ${calls.id}) < (${cursor.at}, ${cursor.id})`
    : undefined;
  const entries = await orm
    .select(entryColumns)
    .from(calls)
    .where(and(cursorCondition, buildSearchCondition(searchText)))
    .orderBy(desc(calls.at), desc(calls.id))
    .limit(PAGE_SIZE);
  const lastEntry = entries[PAGE_SIZE - 1];
  return { entries, nextCursor: lastEntry ? { at: lastEntry.at, id: lastEntry.id } : null };
}

function listCallsWhere(orm: Orm, condition?: SQL): Promise<CallEntry[]> {
  return orm.select(entryColumns).from(calls).where(condition).orderBy(calls.at, calls.id);
}

/** Returns every call, oldest first. */
export function listAllCalls(orm: Orm): Promise<CallEntry[]> {
  return listCallsWhere(orm);
}

/** Returns the calls on the local days of `range`, oldest first. */
export function listCallsInRange(orm: Orm, { start, end }: DateRange): Promise<CallEntry[]> {
  return listCallsWhere(orm, and(gte(calls.at, toInstant(start)), lt(calls.at, toInstant(end))));
}

/** Returns the calls under any of `names`, ignoring case and accents, newest first. */
export async function listCallsByNames(orm: Orm, names: string[]): Promise<CallEntry[]> {
  return (await listCallsWhere(orm, inArray(normalizedName, names.map(normalizeName)))).reverse();
}

function listNumbersWhere(orm: Orm, condition: SQL): Promise<LoggedNumber[]> {
  return orm
    .select({ contactId: calls.contactId, name: calls.name, number: sql<string>`${calls.number}` })
    .from(calls)
    .where(and(condition, isNotNull(calls.number)))
    .groupBy(calls.contactId, normalizedName, calls.number)
    .orderBy(desc(max(calls.at)));
}

/** Returns the distinct numbers of the calls under `name`, most recently used first. */
export function listLoggedNumbers(orm: Orm, name: string): Promise<LoggedNumber[]> {
  return listNumbersWhere(orm, eq(normalizedName, normalizeName(name)));
}

/** Returns the distinct numbers of the calls that have a contact id. */
export function listLinkedNumbers(orm: Orm): Promise<LoggedNumber[]> {
  return listNumbersWhere(orm, isNotNull(calls.contactId));
}

export async function findCall(orm: Orm, id: string): Promise<CallEntry | null> {
  const [entry = null] = await listCallsWhere(orm, eq(calls.id, id));
  return entry;
}

/** Inserts `entry`, or replaces the call that has its id. */
export async function saveCall(orm: Orm, entry: CallEntry): Promise<void> {
  const row = toRow(entry);
  await orm.insert(calls).values(row).onConflictDoUpdate({ target: calls.id, set: row });
}

export function insertCalls(orm: Orm, entries: CallEntry[]): Promise<void> {
  return insertRows(orm, calls, entries.map(toRow));
}

export async function deleteCall(orm: Orm, id: string): Promise<void> {
  await orm.delete(calls).where(eq(calls.id, id));
}
