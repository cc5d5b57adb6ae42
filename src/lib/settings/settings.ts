import * as z from 'zod/v3';
import { WEEK_STARTS } from '../dates/ranges';
import type { Region } from '../locale/region';

export const MAX_BIRTHDAY_LEAD_DAYS = 30;

const settingsSchema = z.object({
  weekStart: z.enum(WEEK_STARTS),
  hourFrom: z.number().int().min(0).max(23),
  hourTo: z.number().int().min(1).max(24),
  unit: z.enum(['km', 'mi']),
  volumeUnit: z.enum(['litres', 'usGallons']),
  currency: z.string().regex(/^[A-Z]{3}$/),
  birthdayLeadDays: z.number().int().min(0).max(MAX_BIRTHDAY_LEAD_DAYS),
});

export type Settings = z.infer<typeof settingsSchema>;
export type DistanceUnit = Settings['unit'];
export type VolumeUnit = Settings['volumeUnit'];

export function getDefaultSettings(region: Region): Settings {
  return {
    weekStart: 'mon',
    hourFrom: 0,
    hourTo: 24,
    unit: region.measurementSystem === 'metric' ? 'km' : 'mi',
    volumeUnit: region.measurementSystem === 'us' ? 'usGallons' : 'litres',
    currency: region.currencyCode ?? 'USD',
    birthdayLeadDays: 1,
  };
}

/** Validates `values`. Each missing or invalid setting takes its value from `fallback`. */
export function parseSettings(values: unknown, fallback: Settings): Settings {
  const { shape } = settingsSchema;
  const settings = z
    .object({
      weekStart: shape.weekStart.catch(fallback.weekStart),
      hourFrom: shape.hourFrom.catch(fallback.hourFrom),
      hourTo: shape.hourTo.catch(fallback.hourTo),
      unit: shape.unit.catch(fallback.unit),
      volumeUnit: shape.volumeUnit.catch(fallback.volumeUnit),
      currency: shape.currency.catch(fallback.currency),
      birthdayLeadDays: shape.birthdayLeadDays.catch(fallback.birthdayLeadDays),
    })
    .catch(fallback)
    .parse(values);
  if (settings.hourFrom < settings.hourTo) return settings;
  return { ...settings, hourFrom: fallback.hourFrom, hourTo: fallback.hourTo };
}
