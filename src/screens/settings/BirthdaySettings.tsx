import type { ReactNode } from 'react';
import { RowGroup } from '../../components/RowGroup';
import { useIsOwned } from '../../hooks/entitlements';
import { useFormatters } from '../../hooks/locale';
import { useSaveSettings, useSettings } from '../../hooks/settings';
import { REMINDER_MINUTE_OF_DAY } from '../../lib/birthdays/reminders';
import {
  BIRTHDAY_ADD_ON_NOTE,
  formatLeadDays,
  LEAD_DAY_COUNTS,
  SETTING_LABELS,
} from '../../lib/settings/options';
import { NumberSelectRow } from './NumberSelectRow';

export function BirthdaySettings(): ReactNode {
  const settings = useSettings();
  const saveSettings = useSaveSettings();
  const { formatMinuteOfDay } = useFormatters();
  const footer = useIsOwned('birthdays')
    ? `Reminders arrive at ${formatMinuteOfDay(REMINDER_MINUTE_OF_DAY)}.`
    : BIRTHDAY_ADD_ON_NOTE;
  return (
    <RowGroup label="Birthdays" footer={footer}>
      <NumberSelectRow
        label={SETTING_LABELS.birthdayLeadDays}
        note="Choose how many days before a birthday."
        columnCount={6}
        options={LEAD_DAY_COUNTS}
        fullWidthOption={0}
        formatValue={formatLeadDays}
        formatCell={String}
        value={settings.birthdayLeadDays}
        onChange={(birthdayLeadDays) => saveSettings({ birthdayLeadDays })}
      />
    </RowGroup>
  );
}
