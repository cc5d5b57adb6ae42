import { type ReactNode, useState } from 'react';
import { IconButton } from '../../components/IconButton';
import { OptionSheet } from '../../components/OptionSheet';
import { useFormatters } from '../../hooks/locale';
import { useSaveSettings, useSettings } from '../../hooks/settings';
import { REMINDER_MINUTE_OF_DAY } from '../../lib/birthdays/reminders';

const COMMON_LEAD_DAYS = [0, 1, 2, 3, 7, 14, 30];

/** A shortcut to the common values of the `birthdayLeadDays` setting. */
export function ReminderButton(): ReactNode {
  const { birthdayLeadDays } = useSettings();
  const saveSettings = useSaveSettings();
  const { formatCount, formatMinuteOfDay } = useFormatters();
  const [isOpen, setIsOpen] = useState(false);
  const options = [...new Set([...COMMON_LEAD_DAYS, birthdayLeadDays])]
    .sort((first, second) => first - second)
    .map((value) => ({
      value,
      label: value ? `${formatCount(value, 'day')} before` : 'On the day',
    }));

  return (
    <>
      <IconButton icon="notifications-outline" label="Reminders" onPress={() => setIsOpen(true)} />
      <OptionSheet
        title={`Remind me at ${formatMinuteOfDay(REMINDER_MINUTE_OF_DAY)}`}
        color="birthdays"
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        options={options}
        value={birthdayLeadDays}
        onSelect={(leadDays) => saveSettings({ birthdayLeadDays: leadDays })}
      />
    </>
  );
}
