// SCAFFOLD
import type { CalendarService } from '../../calendar';

export function createDeviceCalendar(): CalendarService {
  throw new Error('SCAFFOLD');
}
