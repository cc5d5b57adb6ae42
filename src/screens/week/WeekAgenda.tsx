import { type ReactNode, useCallback } from 'react';
import { StyleSheet, View } from 'react-native';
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
    <>
      <Pager
        pageName="week"
        pageDescription={formatDateRange(week)}
        index={index}
        onIndexChange={selectIndex}
        renderPage={renderPage}
      />
      <View style={styles.topBorder} />
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  // Covers the first row's border, and stays when the rows scroll.
  topBorder: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    height: StyleSheet.hairlineWidth,
    backgroundColor: colors.outline,
  },
}));
