import { type ParamListBase, useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import { type ReactNode, useLayoutEffect, useRef } from 'react';
import { type FieldValues, type UseFormReturn, useFormState } from 'react-hook-form';
import { type Deletion, useConfirmDeletion, useShowError } from '../../hooks/dialogs';
import { useDiscardGuard } from '../../hooks/discardGuard';
import { useLatestCallback } from '../../hooks/latestCallback';
import { useRegisterOpenForm } from '../../hooks/lifecycle';
import { useServices } from '../../services/services';
import type { ColorName } from '../../theme';
import { Button } from '../Button';
import { DiscButton } from '../DiscButton';
import { IconButton } from '../IconButton';
import { Screen } from '../Screen';
import { FormScrollView } from './FormScrollView';

type Props<Values extends FieldValues, Output, Result> = {
  title: string;
  color: ColorName;
  form: UseFormReturn<Values, unknown, Output>;
  /** Receives the validated values. The form stays open if it rejects or resolves to `cancelled`. */
  onSave: (values: Output) => Promise<Result | 'cancelled'>;
  /** Navigates after a save. By default the screen goes back. */
  onSaved?: (result: Result) => void;
  /** Enables Save before any change, for a new record whose initial values are worth saving. */
  isPrefilled?: boolean;
  /** Adds a delete button that asks first and then goes back. */
  deletion?: Deletion & { label: string };
  children: ReactNode;
};

/** The frame of every editor: Close and Save in the header, and the guard for unsaved changes. */
export function FormScreen<Values extends FieldValues, Output, Result>({
  title,
  color,
  form,
  onSave,
  onSaved,
  isPrefilled = false,
  deletion,
  children,
}: Props<Values, Output, Result>): ReactNode {
  const navigation = useNavigation<NativeStackNavigationProp<ParamListBase>>();
  const { haptics } = useServices();
  const confirmDeletion = useConfirmDeletion();
  const showError = useShowError();
  const { isDirty, isSubmitting, submitCount } = useFormState({ control: form.control });
  const allowLeaving = useDiscardGuard(isDirty);
  useRegisterOpenForm();

  // A second tap can arrive before `isSubmitting` has rendered, or while the saved form closes.
  const saveStatusRef = useRef<'idle' | 'saving' | 'saved'>('idle');

  async function saveValues(values: Output): Promise<void> {
    const result = await onSave(values);
    if (result === 'cancelled') return;
    saveStatusRef.current = 'saved';
    haptics.playFeedback('success');
    allowLeaving();
    if (onSaved) onSaved(result);
    else navigation.goBack();
  }

  async function submitForm(): Promise<void> {
    if (saveStatusRef.current !== 'idle') return;
    saveStatusRef.current = 'saving';
    try {
      await form.handleSubmit(saveValues, () => haptics.playFeedback('error'))();
    } catch {
      showError('Couldn’t save', 'What you entered is still here. Please try again.');
    }
    if (saveStatusRef.current === 'saving') saveStatusRef.current = 'idle';
  }

  async function deleteRecord(): Promise<void> {
    if (!deletion || !(await confirmDeletion(deletion))) return;
    allowLeaving();
    navigation.goBack();
  }

  // The header calls the latest handler without being set again on each keystroke.
  const submitLatestForm = useLatestCallback(submitForm);

  const canSave = isDirty || isPrefilled;
  useLayoutEffect(() => {
    navigation.setOptions({
      title,
      headerBackVisible: false,
      // iOS 26 would draw a glass capsule around the Save disc.
      headerRightBackgroundVisible: false,
      headerLeft: () => (
        <IconButton icon="close" label="Close" size={26} onPress={navigation.goBack} />
      ),
      headerRight: () => (
        <DiscButton
          icon="checkmark"
          label="Save"
          color={color}
          isBusy={isSubmitting}
          isDisabled={!canSave}
          onPress={submitLatestForm}
        />
      ),
    });
  }, [navigation, title, color, canSave, isSubmitting, submitLatestForm]);

  return (
    <Screen>
      <FormScrollView submitCount={submitCount}>
        {children}
        {deletion && (
          <Button label={deletion.label} variant="card" color="error" onPress={deleteRecord} />
        )}
      </FormScrollView>
    </Screen>
  );
}
