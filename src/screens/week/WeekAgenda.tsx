import { type ReactNode, useCallback } from 'react';
import { StyleSheet } from 'react-native';
import { Pager } from '../../components/Pager';
import { useFormatters } from '../../hooks/locale';
import { createThemedStyles } from '../../theme';
import { AgendaPage } from './AgendaPage';
import { useWeekPaging } from './useWeekPaging';

/** The portrait layout. The pager takes whatever height its siblings leave. */
export function WeekAgenda(): ReactNode {
  const styles = useStyles();
  const { formatDateRange } = useFormatters();
  const { week, index, selectIndex, getWeek } = useWeekPaging();
  const renderPage = useCallback(
    (pageIndex: number) => <AgendaPage week={getWeek(pageIndex)} />,
    [getWeek],
  );
  return (
    <Pager
      pageName="week"
      pageDescription={formatDateRange(week)}
      index={index}
      onIndexChange={selectIndex}
      renderPage={renderPage}
      style={styles.pager}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  pager: { flex: 1, borderTopWidth: StyleSheet.hairlineWidth, borderTopColor: colors.outline },
}));
