import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { EmptyState } from '../../components/states/EmptyState';

export function MissingEventState(): ReactNode {
  const navigation = useNavigation();
  return (
    <EmptyState
      icon="calendar-clear"
      title="This event is no longer here"
      message="It was moved or deleted, perhaps in another app."
      action={{ label: 'Go back', onPress: navigation.goBack }}
    />
  );
}
