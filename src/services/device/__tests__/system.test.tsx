import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import * as Linking from 'expo-linking';
import { ActionSheetIOS, Alert, Platform } from 'react-native';
import { DeviceDateTimePicker } from '../DeviceDateTimePicker';
import { deviceDialogs } from '../dialogs';
import { deviceLinks } from '../links';

jest.mock('expo-linking', () => ({ openURL: jest.fn() }));
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));

const SCOPE_REQUEST = {
  title: 'Delete event?',
  cancelLabel: 'Cancel',
  actions: [
    { label: 'This event', value: 'this' },
    { label: 'All future events', value: 'future' },
  ],
};

function answerNativeDialog(label: string) {
  jest
    .spyOn(ActionSheetIOS, 'showActionSheetWithOptions')
    .mockImplementation(({ options }, onSelect) => onSelect(options.indexOf(label)));
  jest
    .spyOn(Alert, 'alert')
    .mockImplementation((_title, _message, buttons) =>
      buttons.find(({ text }) => text === label).onPress(),
    );
}

it.each([
  ['This event', 'this'],
  ['All future events', 'future'],
  ['Cancel', null],
])('resolves the dialog button "%s" to %p', async (label, expected) => {
  answerNativeDialog(label);

  expect(await deviceDialogs.showDialog(SCOPE_REQUEST)).toBe(expected);
});

it('encodes a location in the maps URL', async () => {
  await deviceLinks.openMaps('B&B #4?');

  expect(Linking.openURL).toHaveBeenCalledWith(expect.stringMatching(/\?q=B%26B%20%234%3F$/));
});

it('reports the date that the native picker returns', () => {
  const expected = new Date(2026, 5, 12);
  const onValueChange = jest.fn();
  render(
    <DeviceDateTimePicker
      mode="date"
      value={new Date(0)}
      accessibilityLabel="Date"
      onValueChange={onValueChange}
    />,
  );

  fireEvent.press(screen.getByLabelText('Date'));
  const nativeOptions =
    Platform.OS === 'ios'
      ? screen.getByLabelText('Date').props
      : DateTimePickerAndroid.open.mock.lastCall[0];
  nativeOptions.onValueChange({ nativeEvent: {} }, expected);

  expect(onValueChange).toHaveBeenCalledWith(expected);
});

it('announces the value of the Android picker', () => {
  const platformName = jest.replaceProperty(Platform, 'OS', 'android');
  render(<DeviceDateTimePicker accessibilityLabel="Date" valueText="12 Jun 2026" />);
  platformName.restore();

  expect(screen.getByLabelText('Date')).toHaveAccessibilityValue({ text: '12 Jun 2026' });
});
