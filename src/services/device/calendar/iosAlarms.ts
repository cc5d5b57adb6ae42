import type { Alarm, AlarmLocation, ExpoCalendarEvent } from 'expo-calendar';
import { MILLISECONDS_PER_MINUTE } from '../../../lib/dates/calendarDate';

/** expo-calendar reads the coordinates as `coord` but writes them from `coords`. */
type ReadAlarmLocation = AlarmLocation & { coord?: AlarmLocation['coords'] };

type TimedAlarm = { alarm: Alarm; alertOffset: number };

function isProximityAlarm({ structuredLocation }: Alarm): boolean {
  return structuredLocation?.proximity === 'enter' || structuredLocation?.proximity === 'leave';
}

/** EventKit returns alarms in no fixed order, so they are sorted by ascending `alertOffset`. */
function listTimedAlarms(event: ExpoCalendarEvent): TimedAlarm[] {
  const start = new Date(event.startDate).getTime();
  return (event.alarms ?? [])
    .filter((alarm) => !isProximityAlarm(alarm))
    .map((alarm) => {
      const { absoluteDate, relativeOffset = 0 } = alarm;
      const trigger = absoluteDate
        ? Date.parse(absoluteDate)
        : start + relativeOffset * MILLISECONDS_PER_MINUTE;
      return { alarm, alertOffset: Math.round((start - trigger) / MILLISECONDS_PER_MINUTE) };
    })
    .sort((first, second) => first.alertOffset - second.alertOffset);
}

export function toWritableAlarm({
  absoluteDate,
  relativeOffset = 0,
  structuredLocation,
}: Alarm): Alarm {
  const { coord, ...location }: ReadAlarmLocation = structuredLocation ?? {};
  return {
    ...(absoluteDate ? { absoluteDate } : { relativeOffset: Math.round(relativeOffset) }),
    ...(typeof coord?.latitude === 'number' && {
      structuredLocation: { ...location, title: location.title ?? '', coords: coord },
    }),
  };
}

export function readAlertOffsets(event: ExpoCalendarEvent): number[] {
  return listTimedAlarms(event).map(({ alertOffset }) => alertOffset);
}

export function createAlarms(alertOffset: number | null): Alarm[] {
  return alertOffset === null ? [] : [{ relativeOffset: -alertOffset }];
}

/** Returns all alarms of `event`, with `alertOffset` in place of the first of `readAlertOffsets`. */
export function replaceFirstAlarm(event: ExpoCalendarEvent, alertOffset: number | null): Alarm[] {
  const otherAlarms = [
    ...listTimedAlarms(event)
      .slice(1)
      .map(({ alarm }) => alarm),
    ...(event.alarms ?? []).filter(isProximityAlarm),
  ];
  return [...createAlarms(alertOffset), ...otherAlarms.map(toWritableAlarm)];
}
