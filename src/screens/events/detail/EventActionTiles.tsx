import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Tile } from '../../../components/Tile';
import { useRequireProduct } from '../../../hooks/entitlements';
import type { EventDetails } from '../../../lib/calendar/types';
import { toEventDraft, toTodoValues, toTripValues } from '../../../lib/events/prefill';
import type { RootNavigation } from '../../../navigation/types';
import { useServices } from '../../../services/services';
import { spacing } from '../../../theme';

export function EventActionTiles({ event }: { event: EventDetails }): ReactNode {
  const navigation = useNavigation<RootNavigation>();
  const requireProduct = useRequireProduct();
  const { clock } = useServices();

  const logTrip = (): void =>
    requireProduct('carManager', () =>
      navigation.navigate('TripEditor', { initialValues: toTripValues(event, clock.getNow()) }),
    );
  const addTodo = (): void =>
    requireProduct('todos', () =>
      navigation.navigate('TodoEditor', { initialValues: toTodoValues(event) }),
    );
  const duplicateEvent = (): void =>
    requireProduct('standard', () =>
      navigation.navigate('EventEditor', { initialValues: toEventDraft(event) }),
    );

  return (
    <View style={styles.row}>
      <Tile icon="car" label="Log trip" color="car" onPress={logTrip} />
      <Tile icon="checkmark-circle" label="Add to-do" color="todos" onPress={addTodo} />
      <Tile icon="copy" label="Duplicate" color="accent" onPress={duplicateEvent} />
    </View>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', gap: spacing.sm } });
