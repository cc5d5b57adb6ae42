import { type ReactNode, useCallback } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useSharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useFormatters } from '../../hooks/locale';
import { countDaysBetween, type DateRange } from '../../lib/dates/calendarDate';
import { createThemedStyles, spacing } from '../../theme';
import { EmptyPageNotice } from '../calendar/EmptyPageNotice';
import { Pager } from '../Pager';
import type { RenderPage } from '../paging/PageContent';
import { PagerHeader } from '../paging/PagerHeader';
import { GridPage } from './GridPage';
import { GUTTER_WIDTH } from './HourLines';
import { TimeAxis } from './TimeAxis';
import { useGridGeometry } from './useGridGeometry';
import { GRID_TOP_PADDING, useGridScroll } from './useGridScroll';

type Props = {
  pageName: 'week' | 'day';
  index: number;
  onIndexChange: (index: number) => void;
  /** Returns the days of a page. Like `renderHeader`, it must keep its identity between renders. */
  getRange: (index: number) => DateRange;
  /** The part of a page that stays above the hours. */
  renderHeader: RenderPage;
  /** Stands at the left of the header, above the hour labels. */
  headerCaption: ReactNode;
  /** Includes the hour labels. */
  width: number;
  minHourHeight: number;
  /** The wall-clock time that the grid opens at. */
  initialMinute: number;
  onAddEvent: () => void;
};

/** Pages of days over one set of hour lines. All pages share a single vertical scroll view. */
export function PagedHourGrid({
  pageName,
  index,
  onIndexChange,
  getRange,
  renderHeader,
  headerCaption,
  width,
  minHourHeight,
  initialMinute,
  onAddEvent,
}: Props): ReactNode {
  const styles = useStyles();
  const { formatDateRange } = useFormatters();
  const bottomPadding = Math.max(useSafeAreaInsets().bottom, spacing.md);
  const range = getRange(index);
  const geometry = useGridGeometry(width, countDaysBetween(range.start, range.end), minHourHeight);
  const { scroll, scrollViewProps } = useGridScroll(initialMinute, geometry);
  const position = useSharedValue(index);
  const pagerProps = { index, position, width: geometry.dayCount * geometry.dayWidth };

  const renderPage = useCallback(
    (pageIndex: number) => (
      <GridPage range={getRange(pageIndex)} geometry={geometry} scroll={scroll} />
    ),
    [getRange, geometry, scroll],
  );

  return (
    <View style={styles.grid}>
      <View testID="grid-header" style={styles.header}>
        <View style={styles.caption}>{headerCaption}</View>
        <PagerHeader {...pagerProps} renderPage={renderHeader} />
      </View>
      <Animated.ScrollView testID="hour-grid" {...scrollViewProps}>
        <View style={{ marginTop: GRID_TOP_PADDING, marginBottom: bottomPadding }}>
          <TimeAxis range={range} geometry={geometry} />
          <Pager
            {...pagerProps}
            pageName={pageName}
            pageDescription={formatDateRange(range)}
            onIndexChange={onIndexChange}
            renderPage={renderPage}
            style={styles.pager}
          />
        </View>
      </Animated.ScrollView>
      <EmptyPageNotice
        range={range}
        pageName={pageName}
        onAddEvent={onAddEvent}
        style={[styles.notice, { bottom: bottomPadding }]}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  grid: { flex: 1 },
  header: {
    flexDirection: 'row',
    // The border of an empty header then coincides with that of the view above it.
    marginTop: -StyleSheet.hairlineWidth,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomColor: colors.outline,
  },
  caption: { width: GUTTER_WIDTH },
  pager: { position: 'absolute', top: 0, bottom: 0, left: GUTTER_WIDTH, right: 0 },
  notice: { position: 'absolute', alignSelf: 'center', width: '92%', maxWidth: 380 },
}));
