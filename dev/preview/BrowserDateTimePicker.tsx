import { format } from 'date-fns/format';
import { isValid } from 'date-fns/isValid';
import { parse } from 'date-fns/parse';
import type { CSSProperties, ReactNode } from 'react';
import { View } from 'react-native';
import type { DateTimePickerProps } from '../../src/services/system';

const INPUT_PATTERNS = { date: 'yyyy-MM-dd', time: 'HH:mm' };

/** Lays a transparent HTML input over the formatted value. */
export function BrowserDateTimePicker({
  mode,
  value,
  onValueChange,
  accessibilityLabel,
  children,
}: DateTimePickerProps): ReactNode {
  return (
    <View>
      {children}
      <input
        type={mode}
        aria-label={accessibilityLabel}
        value={format(value, INPUT_PATTERNS[mode])}
        onClick={(event) => event.currentTarget.showPicker()}
        onChange={(event) => {
          const pickedValue = parse(event.target.value, INPUT_PATTERNS[mode], value);
          if (isValid(pickedValue)) onValueChange(pickedValue);
        }}
        style={inputStyle}
      />
    </View>
  );
}

const inputStyle: CSSProperties = {
  position: 'absolute',
  boxSizing: 'border-box',
  width: '100%',
  height: '100%',
  opacity: 0,
  cursor: 'pointer',
};
