import { requireNativeModule } from 'expo';
import { Platform } from 'react-native';
import type { CalendarService } from '../../calendar';
import { deviceClock } from '../localization';
import { createAndroidPlatform } from './androidPlatform';
import type { CalendarRowsModule } from './androidRows';
import { createCalendarService } from './createCalendarService';
import { createIosPlatform } from './iosPlatform';

export function createDeviceCalendar(): CalendarService {
  const { getTimeZone } = deviceClock;
  if (Platform.OS === 'ios') return createCalendarService(createIosPlatform(getTimeZone));
  const rowsModule = requireNativeModule<CalendarRowsModule>('CalendarRows');
  return createCalendarService(createAndroidPlatform(rowsModule, getTimeZone));
}
