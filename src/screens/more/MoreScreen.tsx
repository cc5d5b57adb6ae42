import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { ContentColumn } from '../../components/ContentColumn';
import { MenuRow } from '../../components/MenuRow';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { Tile } from '../../components/Tile';
import { useCalendars, useVisibleCalendars } from '../../hooks/calendars';
import { useIsOwned } from '../../hooks/entitlements';
import type { MoreScreenProps } from '../../navigation/types';
import { spacing } from '../../theme';

export function MoreScreen({ navigation }: MoreScreenProps<'More'>): ReactNode {
  const ownsStandard = useIsOwned('standard');
  const calendarCount = useCalendars().data?.length ?? 0;
  const visibleCalendarCount = useVisibleCalendars().length;
  const missingProductId = ownsStandard ? undefined : 'standard';
  return (
    <Screen>
      <ScreenHeader title="More" />
      <ScrollView>
        <ContentColumn>
          <View style={styles.tiles}>
            <Tile
              color="accent"
              icon="today"
              label="Day"
              onPress={() => navigation.navigate('Day')}
            />
            <Tile
              color="accent"
              icon="grid"
              label="Month"
              onPress={() => navigation.navigate('Month')}
            />
            <Tile
              color="accent"
              icon="list"
              label="Year"
              onPress={() => navigation.navigate('Year')}
            />
          </View>
          <RowGroup>
            <MenuRow
              icon="search"
              color="accent"
              label="Search"
              missingProductId={missingProductId}
              onPress={() => navigation.navigate('Search')}
            />
            <MenuRow
              icon="map"
              color="accent"
              label="Map"
              missingProductId={missingProductId}
              onPress={() => navigation.navigate('Map')}
            />
          </RowGroup>
          <RowGroup>
            <MenuRow
              icon="albums"
              label="Calendars"
              value={calendarCount > 0 ? `${visibleCalendarCount} of ${calendarCount}` : undefined}
              onPress={() => navigation.navigate('Calendars')}
            />
            <MenuRow
              icon="settings"
              label="Settings"
              onPress={() => navigation.navigate('Settings')}
            />
            <MenuRow icon="bag" label="Store" onPress={() => navigation.navigate('Store')} />
          </RowGroup>
        </ContentColumn>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({ tiles: { flexDirection: 'row', gap: spacing.sm } });
