import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { MenuRow } from '../../components/MenuRow';
import { RowGroup } from '../../components/RowGroup';
import { useToday } from '../../hooks/clock';
import { useIsOwned, useRequireProduct } from '../../hooks/entitlements';
import { useFormatters } from '../../hooks/locale';
import { toCalendarDate } from '../../lib/dates/calendarDate';
import type { RootNavigation } from '../../navigation/types';
import { useStores } from '../../store/stores';

export function DataLinks(): ReactNode {
  const navigation = useNavigation<RootNavigation>();
  const ownsCarManager = useIsOwned('carManager');
  const requireProduct = useRequireProduct();
  const today = useToday();
  const { formatShortDate } = useFormatters();
  const lastBackupAt = useStore(useStores().localState, (state) => state.lastBackupAt);
  return (
    <RowGroup label="Your data">
      <MenuRow
        icon="archive"
        color="accent"
        label="Back up and restore"
        value={
          lastBackupAt === null ? 'Never' : formatShortDate(toCalendarDate(lastBackupAt), today)
        }
        onPress={() => navigation.navigate('Backup')}
      />
      <MenuRow
        icon="share"
        color="accent"
        label="Export as CSV"
        onPress={() => navigation.navigate('Export', {})}
      />
      <MenuRow
        icon="download"
        color="car"
        label="Import from a fuel app"
        missingProductId={ownsCarManager ? undefined : 'carManager'}
        onPress={() => requireProduct('carManager', () => navigation.navigate('Import', {}))}
      />
    </RowGroup>
  );
}
