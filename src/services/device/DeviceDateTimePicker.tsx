import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import type { ReactNode } from 'react';
import { Platform, Pressable, StyleSheet } from 'react-native';
import type { DateTimePickerProps } from '../system';

/** The compact system picker on iOS, and a button that opens the system dialog on Android. */
export function DeviceDateTimePicker({
  mode,
  value,
  onValueChange,
  accessibilityLabel,
  valueText,
  accentColor,
  uses24HourClock,
  children,
}: DateTimePickerProps): ReactNode {
  const pickerOptions = {
    mode,
    value,
    onValueChange: (_event: unknown, date: Date) => onValueChange(date),
  };

  if (Platform.OS === 'ios') {
    return (
      <DateTimePicker
        {...pickerOptions}
        display="compact"
        accentColor={accentColor}
        accessibilityLabel={accessibilityLabel}
      />
    );
  }
  return (
    <Pressable
      role="button"
      accessibilityLabel={accessibilityLabel}
      accessibilityValue={{ text: valueText }}
      style={({ pressed }) => pressed && styles.pressed}
      onPress={() => DateTimePickerAndroid.open({ ...pickerOptions, is24Hour: uses24HourClock })}
    >
      {children}
    </Pressable>
  );
}

const styles = StyleSheet.create({ pressed: { opacity: 0.6 } });
