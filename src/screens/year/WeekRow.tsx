import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Disc } from '../../components/Disc';
import { useCalendarActions } from '../../components/events/useCalendarActions';
import { ListRow } from '../../components/ListRow';
import { Text } from '../../components/Text';
import { useFormatters } from '../../hooks/locale';
import { useIsNarrowWindow } from '../../hooks/narrowWindow';
import { applyOpacity } from '../../lib/color';
import { joinDetails } from '../../lib/text';
import type { WeekSummary } from '../../lib/year/yearSummary';
import { createThemedStyles } from '../../theme';
import { LoadBars } from './LoadBars';

const EN_SPACE = '\u2002';

type Props = { week: WeekSummary; isCurrent: boolean; maxDailyEventCount: number };

export function WeekRow({ week, isCurrent, maxDailyEventCount }: Props): ReactNode {
  const styles = useStyles();
  const { formatCount, formatDateRange } = useFormatters();
  const { openWeek } = useCalendarActions();
  const isNarrowWindow = useIsNarrowWindow();
  const dateText = formatDateRange(week.range);
  const countText = week.eventCount > 0 ? formatCount(week.eventCount, 'event') : 'No events';
  const isCountInTitle = week.eventCount > 0 && !isNarrowWindow;

  return (
    <View style={isCurrent && styles.currentRow}>
      <ListRow
        aria-label={[`Week ${week.weekNumber}`, dateText, countText, ...week.titles].join(', ')}
        aria-selected={isCurrent}
        onPress={() => openWeek(week.range)}
        leading={
          <Disc size={36} color={isCurrent ? 'accent' : 'secondary'} isSolid={isCurrent}>
            <Text variant="control" color={isCurrent ? 'onAccent' : 'secondary'} isTabular isFixed>
              {week.weekNumber}
            </Text>
          </Disc>
        }
        title={
          <>
            {dateText}
            {isCountInTitle && (
              <Text variant="secondary" color="secondary" weight="regular" style={styles.count}>
                {EN_SPACE + countText}
              </Text>
            )}
          </>
        }
        subtitle={joinDetails([!isCountInTitle && countText, week.titles.join(', ')])}
        trailing={<LoadBars counts={week.dailyEventCounts} maxCount={maxDailyEventCount} />}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  currentRow: { backgroundColor: applyOpacity(colors.accent, 0.1) },
  // A nested line height would apply to the whole line and clip the larger text.
  count: { lineHeight: undefined },
}));
