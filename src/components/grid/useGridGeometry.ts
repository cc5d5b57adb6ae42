import { useMemo } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSettings } from '../../hooks/settings';
import type { GridGeometry } from '../../lib/layout/gridGeometry';
import { spacing } from '../../theme';
import { GUTTER_WIDTH } from './HourLines';

/** A short hour range is stretched to this share of the window's height. */
const MIN_WINDOW_FRACTION = 0.66;

export function useGridGeometry(
  width: number,
  dayCount: number,
  minHourHeight: number,
): GridGeometry {
  const { hourFrom, hourTo } = useSettings();
  const minGridHeight = useWindowDimensions().height * MIN_WINDOW_FRACTION;
  const hourHeight = Math.max(minHourHeight, Math.floor(minGridHeight / (hourTo - hourFrom)));
  const dayWidth = (width - GUTTER_WIDTH - spacing.sm) / dayCount;
  return useMemo(
    () => ({ hourFrom, hourTo, hourHeight, dayWidth, dayCount }),
    [hourFrom, hourTo, hourHeight, dayWidth, dayCount],
  );
}
