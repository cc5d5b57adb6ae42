import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useLayoutEffect, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { DiscButton } from '../../../components/DiscButton';
import { IconButton } from '../../../components/IconButton';
import { type Option, OptionSheet } from '../../../components/OptionSheet';
import { Text } from '../../../components/Text';
import { useFormatters } from '../../../hooks/locale';
import { formatPeriod, type Period } from '../../../lib/vehicles/periods';
import type { RecordKind, Vehicle } from '../../../lib/vehicles/types';
import type { RootNavigation } from '../../../navigation/types';
import { sizes, spacing } from '../../../theme';
import { useOpenNewRecord } from '../openNewRecord';

/** A centred title leaves room for the two buttons on both sides. */
const TITLE_MARGIN = 2 * sizes.touchTarget + spacing.md;

type Props = { vehicle: Vehicle; kind: RecordKind; period: Period };

/** Sets the native header's title, share and add buttons, and draws the share button's sheet. */
export function HeaderActions({ vehicle, kind, period }: Props): ReactNode {
  const { id: vehicleId, name, archived } = vehicle;
  const navigation = useNavigation<RootNavigation>();
  const { formatDate } = useFormatters();
  const openNewRecord = useOpenNewRecord(vehicleId);
  const maxTitleWidth = useWindowDimensions().width - 2 * TITLE_MARGIN;
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  useLayoutEffect(() => {
    navigation.setOptions({
      title: name,
      headerTitle: () => (
        <Text
          role="heading"
          aria-level="1"
          variant="heading"
          weight="semibold"
          numberOfLines={1}
          isFixed
          style={{ maxWidth: maxTitleWidth }}
        >
          {name}
        </Text>
      ),
      headerRight: () => (
        <View style={styles.buttons}>
          <IconButton icon="share-outline" label="Share" onPress={() => setIsSheetOpen(true)} />
          {!archived && (
            <DiscButton
              icon="add"
              label={`Add ${kind}`}
              color="car"
              onPress={() => openNewRecord(kind)}
            />
          )}
        </View>
      ),
    });
  }, [navigation, name, maxTitleWidth, archived, kind, openNewRecord]);

  const options: Option<() => void>[] = [
    {
      icon: 'document-text-outline',
      label: 'Mileage report',
      description: `Your trips as a PDF · ${formatPeriod(period, formatDate)}`,
      value: () => navigation.navigate('MileageReport', { vehicleId, period: period.range }),
    },
    {
      icon: 'grid-outline',
      label: 'Export',
      description: 'Trips, refuels and costs for a spreadsheet',
      value: () => navigation.navigate('Export', { vehicleId }),
    },
    {
      icon: 'download-outline',
      label: 'Import',
      description: 'Your history from another fuel app',
      value: () => navigation.navigate('Import', { vehicleId }),
    },
  ];
  return (
    <OptionSheet
      title={name}
      color="car"
      isOpen={isSheetOpen}
      onClose={() => setIsSheetOpen(false)}
      options={options}
      onSelect={(openScreen) => openScreen()}
    />
  );
}

const styles = StyleSheet.create({ buttons: { flexDirection: 'row', alignItems: 'center' } });
