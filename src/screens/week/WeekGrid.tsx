import { type ReactNode, useCallback, useState } from 'react';
import { useCalendarActions } from '../../components/events/useCalendarActions';
import { PagedHourGrid } from '../../components/grid/PagedHourGrid';
import { useContentWidth } from '../../hooks/contentWidth';
import { useSelectedDate } from '../../hooks/selectedDate';
import { getMinuteOfDay } from '../../lib/dates/calendarDate';
import { MIN_BLOCK_HEIGHT } from '../../lib/layout/gridGeometry';
import { useServices } from '../../services/services';
import { AllDayStrip } from './AllDayStrip';
import { DayHeadings } from './DayHeadings';
import { StripCaption } from './StripCaption';
import { useWeekPaging } from './useWeekPaging';

/** Half-hour events have their true height, so consecutive ones do not stand side by side. */
const MIN_HOUR_HEIGHT = 2 * MIN_BLOCK_HEIGHT;

/** The landscape layout. */
export function WeekGrid(): ReactNode {
  const { clock } = useServices();
  const { openNewEvent } = useCalendarActions();
  const { week, index, selectIndex, getWeek } = useWeekPaging();
  const selectedDate = useSelectedDate();
  const width = useContentWidth();
  const [isStripExpanded, setIsStripExpanded] = useState(false);

  const renderHeader = useCallback(
    (pageIndex: number) => {
      const pageWeek = getWeek(pageIndex);
      return (
        <>
          <DayHeadings week={pageWeek} />
          <AllDayStrip
            week={pageWeek}
            isExpanded={isStripExpanded}
            onExpand={() => setIsStripExpanded(true)}
          />
        </>
      );
    },
    [getWeek, isStripExpanded],
  );

  return (
    <PagedHourGrid
      pageName="week"
      index={index}
      onIndexChange={selectIndex}
      getRange={getWeek}
      renderHeader={renderHeader}
      headerCaption={
        <StripCaption
          week={week}
          isExpanded={isStripExpanded}
          onCollapse={() => setIsStripExpanded(false)}
        />
      }
      width={width}
      minHourHeight={MIN_HOUR_HEIGHT}
      initialMinute={getMinuteOfDay(clock.getNow())}
      onAddEvent={() => openNewEvent(selectedDate)}
    />
  );
}
