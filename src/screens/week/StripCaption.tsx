import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAllDayItems } from '../../components/calendar/useAllDayItems';
import { AllDayCaption } from '../../components/grid/AllDayCaption';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import type { DateRange } from '../../lib/dates/calendarDate';
import { HEADING_HEIGHT } from './DayHeadings';

type Props = { week: DateRange; isExpanded: boolean; onCollapse: () => void };

/** Names the all-day strip of `week`, and collapses it while it is expanded. */
export function StripCaption({ week, isExpanded, onCollapse }: Props): ReactNode {
  if (useAllDayItems(week).length === 0) return null;
  return (
    <View style={styles.caption}>
      <AllDayCaption />
      {isExpanded && (
        <Touchable
          aria-label="Show less"
          onPress={onCollapse}
          style={[StyleSheet.absoluteFill, styles.collapseButton]}
        >
          <Icon name="chevron-up" size={16} color="accent" />
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  caption: { flexGrow: 1, marginTop: HEADING_HEIGHT, overflow: 'hidden' },
  collapseButton: { alignItems: 'center', paddingTop: 26 },
});
