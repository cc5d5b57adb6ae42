import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { type ReactNode, useCallback } from 'react';
import { EmptyState } from '../../components/states/EmptyState';
import { useReloadEventLists } from '../../hooks/events/eventWrites';

export function MissingEventState(): ReactNode {
  const navigation = useNavigation();
  const reloadEventLists = useReloadEventLists();

  // An account can sync while the app is open, so the view that led here may still list the event.
  useFocusEffect(useCallback(() => void reloadEventLists(), [reloadEventLists]));

  return (
    <EmptyState
      icon="calendar-clear"
      title="This event is no longer here"
      message="It has been moved or deleted."
      action={{ label: 'Go back', onPress: navigation.goBack }}
    />
  );
}
