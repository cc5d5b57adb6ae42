import { type ReactNode, useState } from 'react';
import type { ColorName } from '../../theme';
import { ColorDot } from '../ColorDot';
import { type Option, OptionSheet } from '../OptionSheet';
import type { FieldMessageProps } from './FieldMessage';
import { FormRow } from './FormRow';

type Props<Value> = FieldMessageProps & {
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  /** Shown if no option has `value`. */
  placeholder?: string;
  color?: ColorName;
};

/** A row that opens a sheet of options. */
export function SelectRow<Value>({
  label,
  options,
  value,
  onChange,
  placeholder,
  color,
  ...messageProps
}: Props<Value>): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = options.find((option) => option.value === value);
  return (
    <>
      <FormRow
        label={label}
        value={selectedOption?.label ?? placeholder}
        chevron="expand"
        onPress={() => setIsOpen(true)}
        {...messageProps}
      >
        {selectedOption?.dotColor ? <ColorDot color={selectedOption.dotColor} size={10} /> : null}
      </FormRow>
      <OptionSheet
        title={label}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        options={options}
        value={value}
        onSelect={onChange}
        color={color}
      />
    </>
  );
}
