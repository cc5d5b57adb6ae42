import { createDateFormatters, type DateFormatters } from './dateFormatters';
import { createNumberFormatters, type NumberFormatters } from './numberFormatters';
import type { Region } from './region';

export type Formatters = DateFormatters & NumberFormatters;

export function createFormatters(region: Region): Formatters {
  return { ...createDateFormatters(region), ...createNumberFormatters(region) };
}
