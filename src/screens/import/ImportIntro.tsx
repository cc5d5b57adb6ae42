import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { FormRow } from '../../components/form/FormRow';
import { Icon } from '../../components/Icon';
import { IconDisc } from '../../components/IconDisc';
import { RowGroup } from '../../components/RowGroup';
import { Text } from '../../components/Text';
import { spacing } from '../../theme';
import { ActionLayout } from './ActionLayout';

const CONTENTS_BY_SOURCE = {
  Fuelio: 'Refuels, costs',
  Fuelly: 'Refuels, services',
  Drivvo: 'Refuels, costs',
  Spritmonitor: 'Refuels, costs',
  'Road Trip': 'Refuels, services',
  Sennight: 'Trips, refuels, costs',
};

export function ImportIntro({ onChooseFile }: { onChooseFile: () => void }): ReactNode {
  return (
    <ActionLayout action={{ label: 'Choose a file', icon: 'folder-open', onPress: onChooseFile }}>
      <View style={styles.header}>
        <IconDisc icon="download" color="car" size={72} />
        <Text role="heading" variant="subtitle" isCentered>
          Bring your history with you
        </Text>
        <Text color="secondary" isCentered>
          Export a CSV file from your fuel app and choose it here. You’ll see a preview first.
        </Text>
      </View>
      <RowGroup
        label="Works with"
        footer="Fuelly and Spritmonitor put costs in a second file. Import the refuels first."
      >
        {Object.entries(CONTENTS_BY_SOURCE).map(([source, contents]) => (
          <FormRow
            key={source}
            leading={<Icon name="checkmark" size={18} color="car" />}
            label={source}
            value={contents}
          />
        ))}
      </RowGroup>
    </ActionLayout>
  );
}

const styles = StyleSheet.create({
  header: { alignItems: 'center', gap: spacing.sm, padding: spacing.sm },
});
