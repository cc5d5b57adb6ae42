import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFormatters } from '../../hooks/locale';
import { type DateRange, MINUTES_PER_HOUR } from '../../lib/dates/calendarDate';
import { getMinuteOffset, type GridGeometry } from '../../lib/layout/gridGeometry';
import { GUTTER_WIDTH, HourLines } from './HourLines';
import { BADGE_HEIGHT, TimeBadge } from './TimeBadge';
import { useVisibleNow } from './useVisibleNow';

/** Returns the hour whose label a badge at `minuteOfDay` would cover. */
function findCoveredHour(minuteOfDay: number, hourHeight: number): number | undefined {
  const fractionalHour = minuteOfDay / MINUTES_PER_HOUR;
  const hour = Math.round(fractionalHour);
  return Math.abs(fractionalHour - hour) * hourHeight < BADGE_HEIGHT ? hour : undefined;
}

type Props = { range: DateRange; geometry: GridGeometry };

/** The hour lines behind the pages, with the current time beside them if `range` contains today. */
export function TimeAxis({ range, geometry }: Props): ReactNode {
  const { formatMinuteOfDay } = useFormatters();
  const nowMinute = useVisibleNow(range, geometry);
  const { hourFrom, hourTo, hourHeight } = geometry;
  return (
    <>
      <HourLines
        hourFrom={hourFrom}
        hourTo={hourTo}
        hourHeight={hourHeight}
        unlabelledHour={nowMinute === null ? undefined : findCoveredHour(nowMinute, hourHeight)}
      />
      {nowMinute !== null && (
        <View
          style={[styles.now, { top: getMinuteOffset(nowMinute, geometry) - BADGE_HEIGHT / 2 }]}
        >
          {/* The gutter has no room for AM or PM, which the adjacent labels show. */}
          <TimeBadge text={formatMinuteOfDay(nowMinute).replace(/ [AP]M$/, '')} />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  now: { position: 'absolute', left: 0, width: GUTTER_WIDTH - 2, alignItems: 'flex-end' },
});
