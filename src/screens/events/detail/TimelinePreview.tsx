import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../../components/Card';
import { EventBlock } from '../../../components/grid/EventBlock';
import { GUTTER_WIDTH, HourLines } from '../../../components/grid/HourLines';
import { useFormatters } from '../../../hooks/locale';
import { getEventTitle } from '../../../lib/calendar/occurrences';
import type { CalendarEvent } from '../../../lib/calendar/types';
import { getTimelineLayout } from '../../../lib/events/previewLayout';
import type { TimedEventTiming } from '../../../lib/events/timing';
import { describeTimeRange } from '../../../lib/events/timingText';
import { sizes } from '../../../theme';

const MIDNIGHT_HOUR = 24;
const HOUR_HEIGHT = 40;
const MIN_BLOCK_HEIGHT = 22;

type Props = { event: CalendarEvent & TimedEventTiming; color: string };

/** Screen readers skip it, because it repeats the summary. The card clips a long event. */
export function TimelinePreview({ event, color }: Props): ReactNode {
  const formatters = useFormatters();
  const { hourFrom, hourTo, startHour, endHour } = getTimelineLayout(event);
  const visibleHourCount = Math.min(endHour, hourTo + 1) - startHour;
  const passesMidnight = hourTo > MIDNIGHT_HOUR;
  return (
    <Card aria-hidden style={styles.card}>
      <View>
        <HourLines
          hourFrom={hourFrom}
          hourTo={Math.min(hourTo, MIDNIGHT_HOUR)}
          hourHeight={HOUR_HEIGHT}
          unlabelledHour={passesMidnight ? MIDNIGHT_HOUR : undefined}
        />
        {passesMidnight && (
          <HourLines hourFrom={0} hourTo={hourTo - MIDNIGHT_HOUR} hourHeight={HOUR_HEIGHT} />
        )}
        <EventBlock
          title={getEventTitle(event)}
          detail={describeTimeRange(event, formatters)}
          color={color}
          height={Math.max(MIN_BLOCK_HEIGHT, visibleHourCount * HOUR_HEIGHT)}
          style={[styles.block, { top: (startHour - hourFrom) * HOUR_HEIGHT }]}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { overflow: 'hidden', paddingHorizontal: 0 },
  block: { position: 'absolute', left: GUTTER_WIDTH + 2, right: sizes.rowGap },
});
