import type { ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import { useBirthdaysInRange } from '../../hooks/birthdays';
import { usePageEvents } from '../../hooks/events/pageEvents';
import type { DateRange } from '../../lib/dates/calendarDate';
import { createThemedStyles, radius } from '../../theme';
import { Notice } from '../Notice';

const MESSAGES = { week: 'No events this week', day: 'Nothing planned' };

type Props = {
  range: DateRange;
  pageName: keyof typeof MESSAGES;
  onAddEvent: () => void;
  style: StyleProp<ViewStyle>;
};

/** Offers to add an event while `range` has neither an event nor a birthday. */
export function EmptyPageNotice({ range, pageName, onAddEvent, style }: Props): ReactNode {
  const styles = useStyles();
  const { data: events } = usePageEvents(range);
  const birthdays = useBirthdaysInRange(range);
  if (events?.length !== 0 || birthdays.length > 0) return null;
  return (
    <View style={[styles.backdrop, style]}>
      <Notice
        icon="calendar-clear-outline"
        message={MESSAGES[pageName]}
        action={{ label: 'Add first event', onPress: onAddEvent }}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  backdrop: { borderRadius: radius.md, backgroundColor: colors.screen },
}));
