// These schemas match the database's constraints. A stricter one would reject a genuine backup.
import * as z from 'zod/v3';
import { CALL_DIRECTIONS, type CallEntry } from '../calls/types';
import { type CalendarDate, parseCalendarDate } from '../dates/calendarDate';
import { MAX_TODO_TITLE_LENGTH, type Todo, TODO_PRIORITIES } from '../todos/types';
import {
  COST_CATEGORIES,
  type CostItem,
  FUEL_TYPES,
  MAX_VEHICLE_NAME_LENGTH,
  type Refuel,
  type Trip,
  TRIP_PURPOSES,
  type Vehicle,
} from '../vehicles/types';

/** The largest time value of a valid `Date`. */
const MAX_TIME_VALUE = 8.64e15;

export const instantSchema = z.number().min(-MAX_TIME_VALUE).max(MAX_TIME_VALUE);
const nullableTextSchema = z.string().nullable();
const nonNegativeSchema = z.number().finite().nonnegative();

const calendarDateSchema = z.custom<CalendarDate>(
  (value) => typeof value === 'string' && parseCalendarDate(value) !== null,
);

/** Counts code points, as SQLite's `length` does. */
function createNameSchema(maxLength: number): z.ZodType<string> {
  return z.string().refine((name) => name !== '' && [...name].length <= maxLength);
}

const reminderContentSchema = z.object({
  title: z.string(),
  due: z.union([instantSchema, calendarDateSchema]).nullable(),
  notes: nullableTextSchema,
  completed: z.boolean(),
});

const extrasShape = {
  priority: z.enum(TODO_PRIORITIES),
  contactId: nullableTextSchema,
  contactName: nullableTextSchema,
};

const todoSchema: z.ZodType<Todo> = z.object({
  ...reminderContentSchema.shape,
  ...extrasShape,
  id: z.string(),
  calendarId: z.string(),
  title: createNameSchema(MAX_TODO_TITLE_LENGTH),
  completedAt: instantSchema.nullable(),
});

export const reminderExtrasSchema = z.object({
  ...extrasShape,
  reminderId: z.string(),
  /** Identifies the reminder on another phone. Null if the reminder could not be read. */
  content: reminderContentSchema.nullable(),
});

const callSchema: z.ZodType<CallEntry> = z.object({
  id: z.string(),
  contactId: nullableTextSchema,
  name: z.string(),
  number: nullableTextSchema,
  direction: z.enum(CALL_DIRECTIONS),
  at: instantSchema,
  durationMin: z.number().int().nonnegative(),
  notes: nullableTextSchema,
  createdAt: instantSchema,
});

const vehicleSchema: z.ZodType<Vehicle> = z.object({
  id: z.string(),
  name: createNameSchema(MAX_VEHICLE_NAME_LENGTH),
  plate: nullableTextSchema,
  fuelType: z.enum(FUEL_TYPES),
  initialOdometer: nonNegativeSchema,
  archived: z.boolean(),
});

const vehicleRecordShape = {
  id: z.string(),
  vehicleId: z.string(),
  date: instantSchema,
  notes: nullableTextSchema,
};

const tripSchema: z.ZodType<Trip> = z
  .object({
    ...vehicleRecordShape,
    fromPlace: z.string(),
    toPlace: z.string(),
    odoStart: nonNegativeSchema,
    odoEnd: nonNegativeSchema,
    purpose: z.enum(TRIP_PURPOSES),
  })
  .refine(({ odoStart, odoEnd }) => odoEnd >= odoStart);

const refuelSchema: z.ZodType<Refuel> = z.object({
  ...vehicleRecordShape,
  odometer: nonNegativeSchema,
  litres: z.number().finite().positive(),
  totalPrice: nonNegativeSchema,
  fullTank: z.boolean(),
  station: nullableTextSchema,
  isPreviousRefuelMissing: z.boolean(),
  needsReview: z.boolean(),
});

const costSchema: z.ZodType<CostItem> = z.object({
  ...vehicleRecordShape,
  category: z.enum(COST_CATEGORIES),
  amount: nonNegativeSchema,
});

export const recordsSchema = z.object({
  /** Null in a backup from a phone whose to-dos are device reminders. */
  todos: z.array(todoSchema).nullable(),
  calls: z.array(callSchema),
  vehicles: z.array(vehicleSchema),
  trips: z.array(tripSchema),
  refuels: z.array(refuelSchema),
  costs: z.array(costSchema),
});

export const COLLECTION_NAMES = recordsSchema.keyof().options;

export type BackupRecords = z.infer<typeof recordsSchema>;
export type CollectionName = keyof BackupRecords;
export type RecordCounts = Record<CollectionName, number>;
export type ReminderContent = z.infer<typeof reminderContentSchema>;
export type ReminderExtras = z.infer<typeof reminderExtrasSchema>;
