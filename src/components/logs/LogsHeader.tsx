import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { LogsStackParamList } from '../../navigation/types';
import { sizes, spacing } from '../../theme';
import { ScreenHeader } from '../ScreenHeader';
import { Segments } from '../Segments';

const LOG_OPTIONS = [
  { value: 'Calls', label: 'Calls' },
  { value: 'Vehicles', label: 'Car' },
] as const;

type Props = {
  routeName: 'Calls' | 'Vehicles';
  /** The controls at the right. */
  children?: ReactNode;
};

/** The header of the Logs tab, which switches between its two root screens. */
export function LogsHeader({ routeName, children }: Props): ReactNode {
  const navigation = useNavigation<NativeStackNavigationProp<LogsStackParamList>>();
  return (
    <>
      <ScreenHeader title="Logs">{children}</ScreenHeader>
      <View style={styles.segments}>
        <Segments
          role="tab"
          label="Log"
          options={LOG_OPTIONS}
          value={routeName}
          onChange={(name) => {
            if (name !== routeName) navigation.reset({ routes: [{ name }] });
          }}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  segments: { paddingHorizontal: spacing.md, paddingBottom: sizes.rowGap },
});
