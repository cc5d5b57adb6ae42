import { sql } from 'drizzle-orm';
import { check, index, integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import {
  COST_CATEGORIES,
  FUEL_TYPES,
  MAX_VEHICLE_NAME_LENGTH,
  TRIP_PURPOSES,
} from '../../lib/vehicles/types';
import { buildEnumCheck, buildLengthCheck } from '../constraints';

export const vehicles = sqliteTable(
  'vehicles',
  {
    id: text('id').primaryKey(),
    name: text('name').notNull(),
    plate: text('plate'),
    fuelType: text('fuel_type', { enum: FUEL_TYPES }).notNull(),
    initialOdometer: real('initial_odometer').notNull(),
    archived: integer('archived', { mode: 'boolean' }).notNull(),
  },
  (table) => [
    check('vehicles_name', buildLengthCheck(table.name, MAX_VEHICLE_NAME_LENGTH)),
    check('vehicles_fuel_type', buildEnumCheck(table.fuelType, FUEL_TYPES)),
    check('vehicles_initial_odometer', sql`${table.initialOdometer} >= 0`),
  ],
);

const vehicleRecordColumns = {
  id: text('id').primaryKey(),
  vehicleId: text('vehicle_id')
    .notNull()
    .references(() => vehicles.id, { onDelete: 'cascade' }),
  date: integer('date').notNull(),
};

export const trips = sqliteTable(
  'trips',
  {
    ...vehicleRecordColumns,
    fromPlace: text('from_place').notNull(),
    toPlace: text('to_place').notNull(),
    odoStart: real('odo_start').notNull(),
    odoEnd: real('odo_end').notNull(),
    purpose: text('purpose', { enum: TRIP_PURPOSES }).notNull(),
    notes: text('notes'),
  },
  (table) => [
    index('trips_vehicle_date').on(table.vehicleId, table.date, table.odoStart),
    index('trips_date').on(table.date),
    check('trips_odometer', sql`${table.odoStart} >= 0 AND ${table.odoEnd} >= ${table.odoStart}`),
    check('trips_purpose', buildEnumCheck(table.purpose, TRIP_PURPOSES)),
  ],
);

export const refuels = sqliteTable(
  'refuels',
  {
    ...vehicleRecordColumns,
    odometer: real('odometer').notNull(),
    litres: real('litres').notNull(),
    totalPrice: real('total_price').notNull(),
    fullTank: integer('full_tank', { mode: 'boolean' }).notNull(),
    station: text('station'),
    notes: text('notes'),
    isPreviousRefuelMissing: integer('is_previous_refuel_missing', { mode: 'boolean' }).notNull(),
    needsReview: integer('needs_review', { mode: 'boolean' }).notNull(),
  },
  (table) => [
    index('refuels_vehicle_date').on(table.vehicleId, table.date, table.odometer),
    index('refuels_date').on(table.date),
    check('refuels_odometer', sql`${table.odometer} >= 0`),
    check('refuels_litres', sql`${table.litres} > 0`),
    check('refuels_total_price', sql`${table.totalPrice} >= 0`),
  ],
);

export const costs = sqliteTable(
  'costs',
  {
    ...vehicleRecordColumns,
    category: text('category', { enum: COST_CATEGORIES }).notNull(),
    amount: real('amount').notNull(),
    notes: text('notes'),
  },
  (table) => [
    index('costs_vehicle_date').on(table.vehicleId, table.date),
    index('costs_date').on(table.date),
    check('costs_category', buildEnumCheck(table.category, COST_CATEGORIES)),
    check('costs_amount', sql`${table.amount} >= 0`),
  ],
);
