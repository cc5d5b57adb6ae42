import { StackActions, useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { DirectionDisc } from '../../components/calls/DirectionDisc';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { useSaveCall } from '../../hooks/calls';
import { useToday } from '../../hooks/clock';
import { useShowError } from '../../hooks/dialogs';
import { useFormatters, useRegion } from '../../hooks/locale';
import { useShowSnackbar } from '../../hooks/snackbar';
import { estimateMinutes, type PendingCall, toCallDraft } from '../../lib/calls/pendingCall';
import { formatPhoneNumber } from '../../lib/calls/phoneNumbers';
import { toCalendarDate } from '../../lib/dates/calendarDate';
import type { RootStackParamList } from '../../navigation/types';
import { useServices } from '../../services/services';
import { spacing } from '../../theme';
import { DurationStepper } from './DurationStepper';
import { useOfferTodoCompletion } from './todoLinks';

type Props = { call: PendingCall; onDone: () => void };

export function CallDraftPrompt({ call, onDone }: Props): ReactNode {
  const navigation = useNavigation();
  const { haptics } = useServices();
  const { regionCode } = useRegion();
  const { formatRelativeDate, formatTime } = useFormatters();
  const today = useToday();
  const saveCall = useSaveCall();
  const showError = useShowError();
  const showSnackbar = useShowSnackbar();
  const offerTodoCompletion = useOfferTodoCompletion(call.todoId);
  const [adjustedMinutes, setAdjustedMinutes] = useState<number | null>(null);
  const estimatedMinutes = estimateMinutes(call);
  const draft = toCallDraft(call, adjustedMinutes ?? estimatedMinutes ?? 0);

  const saveMutation = useMutation({
    mutationFn: () => saveCall({ ...draft, id: call.id }),
    onError: () => showError('Couldn’t save', 'The call is still here. Please try again.'),
  });

  function handleSaved(): void {
    haptics.playFeedback('success');
    showSnackbar({ text: 'Call saved to your log' });
    onDone();
    offerTodoCompletion();
  }

  function openEditor(): void {
    const params: RootStackParamList['CallEditor'] = { initialValues: draft, todoId: call.todoId };
    // `navigate` would reuse the editor that the call was dialled from.
    navigation.dispatch(StackActions.push('CallEditor', params));
    onDone();
  }

  return (
    <View style={styles.prompt}>
      <RowGroup>
        <ListRow
          title={call.name}
          subtitle={formatPhoneNumber(call.number, regionCode)}
          value={formatTime(call.startedAt)}
          valueCaption={formatRelativeDate(toCalendarDate(call.startedAt), today)}
          leading={<DirectionDisc direction={draft.direction} />}
        />
        <DurationStepper
          minutes={draft.durationMin}
          onChange={setAdjustedMinutes}
          hint={
            estimatedMinutes === null
              ? 'You were away too long for an estimate.'
              : 'Estimated from how long you were away.'
          }
        />
      </RowGroup>
      <Button
        label="Save call"
        color="calls"
        isBusy={saveMutation.isPending || saveMutation.isSuccess}
        onPress={() => saveMutation.mutate(undefined, { onSuccess: handleSaved })}
        style={styles.saveButton}
      />
      <Button label="Add notes" variant="tinted" color="calls" onPress={openEditor} />
      <Button label="Don’t save" variant="plain" color="secondary" onPress={onDone} />
    </View>
  );
}

const styles = StyleSheet.create({
  prompt: { gap: spacing.sm, paddingTop: spacing.xs },
  saveButton: { marginTop: spacing.sm },
});
