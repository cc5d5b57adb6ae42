import { type ComponentRef, type ReactNode, useImperativeHandle, useRef } from 'react';
import {
  type Control,
  type FieldPathByValue,
  type FieldValues,
  useController,
} from 'react-hook-form';
import { Pressable, type TextInputProps } from 'react-native';
import { createThemedStyles, sizes } from '../../theme';
import { Text } from '../Text';
import { TextInput } from '../TextInput';
import { FormRow } from './FormRow';

type Props<Values extends FieldValues, Output> = Pick<
  TextInputProps,
  | 'placeholder'
  | 'autoFocus'
  | 'autoCapitalize'
  | 'autoCorrect'
  | 'inputMode'
  | 'onFocus'
  | 'selectTextOnFocus'
> & {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string>;
  label: string;
  /** `labelled` has the label at the left. The other two use it as the placeholder. */
  layout?: 'labelled' | 'fullWidth' | 'multiline';
  /** Follows the value, such as "km". */
  unit?: string;
  hint?: string;
};

/** A text row bound to a form value. A number is a text row with `inputMode="decimal"`. */
export function TextField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  layout = 'labelled',
  unit,
  hint,
  ...inputProps
}: Props<Values, Output>): ReactNode {
  const styles = useStyles();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });
  const inputRef = useRef<ComponentRef<typeof TextInput>>(null);
  useImperativeHandle(ref, () => inputRef.current);
  const isLabelled = layout === 'labelled';
  return (
    // The label and the unit extend the input's touch target.
    <Pressable accessible={false} tabIndex={-1} onPress={() => inputRef.current?.focus()}>
      <FormRow label={isLabelled ? label : undefined} error={error?.message} hint={hint}>
        <TextInput
          ref={inputRef}
          aria-label={label}
          placeholder={isLabelled ? undefined : label}
          value={value}
          onChangeText={onChange}
          onBlur={onBlur}
          multiline={layout === 'multiline'}
          style={[styles[layout], error && styles.invalid]}
          {...inputProps}
        />
        {unit ? (
          <Text variant="field" color="secondary">
            {unit}
          </Text>
        ) : null}
      </FormRow>
    </Pressable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  labelled: { minWidth: 80, textAlign: 'right' },
  fullWidth: { textAlign: 'auto' },
  multiline: {
    minHeight: 96,
    paddingTop: sizes.rowGap,
    paddingBottom: sizes.rowGap,
    textAlignVertical: 'top',
  },
  invalid: { color: colors.error },
}));
