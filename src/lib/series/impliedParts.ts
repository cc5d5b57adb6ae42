import { formatRuleParts, parseRuleParts, type RuleParts, WEEKDAY_CODES } from './ruleParts';
import type { Schedule } from './schedule';
import { toWallTime } from './wallTime';

/**
 * Adds the BY parts that `rule` takes from the start of its series. The result describes the series
 * without that start, as is needed for an occurrence that was moved to another day.
 */
export function addImpliedParts(rule: string, { start, timeZone }: Schedule): string {
  const parts = parseRuleParts(rule);
  if (Object.keys(parts).some((name) => name.startsWith('BY'))) return rule;

  const date = new Date(toWallTime(start, timeZone));
  const BYMONTHDAY = String(date.getUTCDate());
  const impliedPartsByFrequency: Record<string, RuleParts> = {
    WEEKLY: { BYDAY: WEEKDAY_CODES[date.getUTCDay()] },
    MONTHLY: { BYMONTHDAY },
    YEARLY: { BYMONTH: String(date.getUTCMonth() + 1), BYMONTHDAY },
  };
  return formatRuleParts({ ...parts, ...impliedPartsByFrequency[parts.FREQ ?? ''] });
}
