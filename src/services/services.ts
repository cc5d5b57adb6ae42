import { createContext, useContext } from 'react';
import type { Region } from '../lib/locale/region';
import type { Billing } from './billing';
import type { CalendarService } from './calendar';
import type { ContactsService } from './contacts';
import type { FileService } from './files';
import type { Geocoder, MapViewComponent } from './maps';
import type { NotificationService } from './notifications';
import type { SettingsPane } from './settingsPane';
import type {
  AppLifecycle,
  Clock,
  DateTimePickerComponent,
  Dialogs,
  Haptics,
  KeyValueStorage,
  Links,
  Orientation,
  SqlExecutor,
} from './system';
import type { TodoSource } from './todos';

/** Everything that touches the world outside the app. An entry point passes it to `App`. */
export type Services = {
  appVersion: string;
  billing: Billing;
  calendar: CalendarService;
  clock: Clock;
  contacts: ContactsService;
  dialogs: Dialogs;
  files: FileService;
  generateId: () => string;
  geocoder: Geocoder;
  getRegion: () => Region;
  haptics: Haptics;
  lifecycle: AppLifecycle;
  links: Links;
  notifications: NotificationService;
  openSqlExecutor: () => Promise<SqlExecutor>;
  orientation: Orientation;
  /** Null on a platform whose system settings cannot hold an app's values. */
  settingsPane: SettingsPane | null;
  storage: KeyValueStorage;
  todoSource: TodoSource;
  DateTimePicker: DateTimePickerComponent;
  /** Null if this build cannot draw a map. */
  MapView: MapViewComponent | null;
};

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = useContext(ServicesContext);
  if (!services) throw new Error('useServices requires a ServicesContext provider');
  return services;
}
