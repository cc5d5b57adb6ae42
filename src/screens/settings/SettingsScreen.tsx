import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { ContentColumn } from '../../components/ContentColumn';
import { FormRow } from '../../components/form/FormRow';
import { SelectRow } from '../../components/form/SelectRow';
import { MenuRow } from '../../components/MenuRow';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useSaveSettings, useSettings } from '../../hooks/settings';
import { getCurrency } from '../../lib/settings/currencies';
import {
  CURRENCY_NOTE,
  DISTANCE_UNIT_OPTIONS,
  SETTING_LABELS,
  VOLUME_UNIT_OPTIONS,
} from '../../lib/settings/options';
import type { MoreScreenProps } from '../../navigation/types';
import { useServices } from '../../services/services';
import { BirthdaySettings } from './BirthdaySettings';
import { DataLinks } from './DataLinks';
import { WeekSettings } from './WeekSettings';

export function SettingsScreen({ navigation }: MoreScreenProps<'Settings'>): ReactNode {
  const { appVersion } = useServices();
  const settings = useSettings();
  const saveSettings = useSaveSettings();
  return (
    <Screen>
      <ScrollView>
        <ContentColumn>
          <WeekSettings />
          <RowGroup label="Units" footer={CURRENCY_NOTE}>
            <SelectRow
              label={SETTING_LABELS.unit}
              options={DISTANCE_UNIT_OPTIONS}
              value={settings.unit}
              onChange={(unit) => saveSettings({ unit })}
            />
            <SelectRow
              label={SETTING_LABELS.volumeUnit}
              options={VOLUME_UNIT_OPTIONS}
              value={settings.volumeUnit}
              onChange={(volumeUnit) => saveSettings({ volumeUnit })}
            />
            <FormRow
              label={SETTING_LABELS.currency}
              value={getCurrency(settings.currency).name}
              chevron="forward"
              onPress={() => navigation.navigate('Currency')}
            />
          </RowGroup>
          <BirthdaySettings />
          <DataLinks />
          <RowGroup>
            <MenuRow
              icon="albums"
              label="Calendars"
              onPress={() => navigation.navigate('Calendars')}
            />
            <MenuRow icon="bag" label="Store" onPress={() => navigation.navigate('Store')} />
          </RowGroup>
          <Text variant="secondary" color="secondary" isCentered>
            Sennight {appVersion}
          </Text>
        </ContentColumn>
      </ScrollView>
    </Screen>
  );
}
