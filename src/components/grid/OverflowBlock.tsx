import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { getEventTitle } from '../../lib/calendar/occurrences';
import type { VisibleEvent } from '../../lib/calendar/types';
import { describeTimeRange } from '../../lib/events/timingText';
import { BLOCK_INSET } from '../../lib/layout/gridGeometry';
import type { GridOverflow } from '../../lib/layout/gridLayout';
import type { Formatters } from '../../lib/locale/formatters';
import { joinDetails } from '../../lib/text';
import { createThemedStyles } from '../../theme';
import { ColorDot } from '../ColorDot';
import { OptionSheet } from '../OptionSheet';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { BLOCK_RADIUS } from './EventBlock';

const MAX_DOT_COUNT = 3;
const MIN_HEIGHT_FOR_DOTS = 36;

type Props = {
  overflow: GridOverflow<VisibleEvent>;
  formatters: Formatters;
  onOpen: (event: VisibleEvent) => void;
};

/** A "+n" in place of the events that do not fit side by side. Pressing it lists them. */
export function OverflowBlock({ overflow, formatters, onOpen }: Props): ReactNode {
  const styles = useStyles();
  const [isListOpen, setIsListOpen] = useState(false);
  const { segments, frame } = overflow;
  const title = `${segments.length} more events`;
  const dotSegments = frame.height < MIN_HEIGHT_FOR_DOTS ? [] : segments.slice(0, MAX_DOT_COUNT);
  return (
    <>
      <Touchable
        testID="grid-overflow"
        aria-label={title}
        onPress={() => setIsListOpen(true)}
        style={[styles.target, frame]}
      >
        <View style={styles.block}>
          <Text variant="event" numberOfLines={1} adjustsFontSizeToFit isCentered isTabular isFixed>
            {`+${segments.length}`}
          </Text>
          <View style={styles.dots}>
            {dotSegments.map(({ event }, index) => (
              <ColorDot key={index} color={event.color} size={6} />
            ))}
          </View>
        </View>
      </Touchable>
      {isListOpen && (
        <OptionSheet
          isOpen
          title={title}
          options={segments.map(({ event }) => ({
            value: event,
            label: getEventTitle(event),
            description: joinDetails([describeTimeRange(event, formatters), event.location]),
            dotColor: event.color,
          }))}
          onSelect={onOpen}
          onClose={() => setIsListOpen(false)}
        />
      )}
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  target: { position: 'absolute', padding: BLOCK_INSET },
  block: {
    flex: 1,
    paddingTop: 2,
    borderRadius: BLOCK_RADIUS,
    borderWidth: 1,
    borderColor: colors.switchTrack,
    backgroundColor: colors.raised,
  },
  dots: { flexDirection: 'row', justifyContent: 'center', gap: 3, marginTop: 3 },
}));
