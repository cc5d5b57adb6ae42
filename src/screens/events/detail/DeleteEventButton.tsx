import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { Button } from '../../../components/Button';
import { useRequireProduct } from '../../../hooks/entitlements';
import { useDeleteEvent } from '../../../hooks/events/deleteEvent';
import type { CalendarEvent } from '../../../lib/calendar/types';

export function DeleteEventButton({ event }: { event: CalendarEvent }): ReactNode {
  const navigation = useNavigation();
  const requireProduct = useRequireProduct();
  const deleteEvent = useDeleteEvent();
  const [isDeleting, setIsDeleting] = useState(false);

  async function deleteAndGoBack(): Promise<void> {
    setIsDeleting(true);
    const isDeleted = await deleteEvent(event);
    if (!isDeleted) setIsDeleting(false);
    else if (navigation.isFocused()) navigation.goBack();
  }

  return (
    <Button
      label="Delete event"
      variant="card"
      color="error"
      isDisabled={isDeleting}
      onPress={() => requireProduct('standard', () => void deleteAndGoBack())}
    />
  );
}
