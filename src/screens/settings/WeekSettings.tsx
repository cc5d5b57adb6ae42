import type { ReactNode } from 'react';
import { SelectRow } from '../../components/form/SelectRow';
import { RowGroup } from '../../components/RowGroup';
import { useFormatters } from '../../hooks/locale';
import { useSaveSettings, useSettings } from '../../hooks/settings';
import {
  END_HOURS,
  HOUR_RANGE_NOTE,
  HOUR_RANGE_PURPOSE,
  SETTING_LABELS,
  START_HOURS,
  WEEK_START_OPTIONS,
} from '../../lib/settings/options';
import { NumberSelectRow } from './NumberSelectRow';

const HOUR_COLUMN_COUNT = 4;

export function WeekSettings(): ReactNode {
  const settings = useSettings();
  const saveSettings = useSaveSettings();
  const { formatHour } = useFormatters();
  const hourProps = {
    note: HOUR_RANGE_NOTE,
    columnCount: HOUR_COLUMN_COUNT,
    formatValue: formatHour,
  };
  return (
    <RowGroup label="Week" footer={HOUR_RANGE_PURPOSE}>
      <SelectRow
        label={SETTING_LABELS.weekStart}
        options={WEEK_START_OPTIONS}
        value={settings.weekStart}
        onChange={(weekStart) => saveSettings({ weekStart })}
      />
      <NumberSelectRow
        {...hourProps}
        label={SETTING_LABELS.hourFrom}
        options={START_HOURS}
        isOptionDisabled={(hour) => hour >= settings.hourTo}
        value={settings.hourFrom}
        onChange={(hourFrom) => saveSettings({ hourFrom })}
      />
      <NumberSelectRow
        {...hourProps}
        label={SETTING_LABELS.hourTo}
        options={END_HOURS}
        isOptionDisabled={(hour) => hour <= settings.hourFrom}
        value={settings.hourTo}
        onChange={(hourTo) => saveSettings({ hourTo })}
      />
    </RowGroup>
  );
}
