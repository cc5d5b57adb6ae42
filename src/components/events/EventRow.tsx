import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useToday } from '../../hooks/clock';
import { useFormatters } from '../../hooks/locale';
import { getEventTitle } from '../../lib/calendar/occurrences';
import { summarizeTiming } from '../../lib/calendar/timingSummary';
import type { VisibleEvent } from '../../lib/calendar/types';
import { sizes, spacing } from '../../theme';
import { ColorDot } from '../ColorDot';
import { ListRow } from '../ListRow';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { useCalendarActions } from './useCalendarActions';

export const DOT_SIZE = 8;

type Props = {
  event: VisibleEvent;
  /** Replaces the event's title with styled text. */
  title?: ReactNode;
  /** Replaces the event's location with styled text. */
  location?: ReactNode;
  /** Up to two lines under the location. */
  excerpt?: ReactNode;
};

/** An event in a list that spans several days. Pressing it opens the event. */
export function EventRow({
  event,
  title = getEventTitle(event),
  location = event.location,
  excerpt,
}: Props): ReactNode {
  const { openEvent } = useCalendarActions();
  const { dateText, timeText } = summarizeTiming(event, useToday(), useFormatters());
  const labelParts = [getEventTitle(event), dateText, timeText, event.location];
  return (
    <Touchable aria-label={labelParts.filter(Boolean).join(', ')} onPress={() => openEvent(event)}>
      <ListRow
        leading={<ColorDot color={event.color} size={DOT_SIZE} />}
        title={title}
        subtitle={location}
        value={timeText}
        valueCaption={dateText}
      />
      {excerpt ? (
        <Text variant="secondary" color="secondary" numberOfLines={2} style={styles.excerpt}>
          {excerpt}
        </Text>
      ) : null}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  excerpt: {
    marginTop: -spacing.xs,
    marginBottom: sizes.rowGap,
    marginLeft: sizes.rowInset + DOT_SIZE + sizes.rowGap,
    marginRight: sizes.rowInset,
  },
});
