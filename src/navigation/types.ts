import type {
  CompositeNavigationProp,
  NavigatorScreenParams,
  RouteProp,
  ParamListBase,
} from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type { EventDraft, OccurrenceReference } from '../lib/calendar/types';
import type { CallDraft } from '../lib/calls/types';
import type { ContactReference } from '../lib/contacts/types';
import type { DateRange } from '../lib/dates/calendarDate';
import type { TodoDraft } from '../lib/todos/types';
import type { Trip } from '../lib/vehicles/types';

/** `date` can come from a deep link, so a screen validates it with `parseCalendarDate`. */
type DateParams = { date?: string } | undefined;

/** Registered in both the Week and the More stack, so that Back returns to the caller. */
type CalendarViewParamList = {
  Day: DateParams;
  Search: undefined;
  Calendars: undefined;
};

export type WeekStackParamList = CalendarViewParamList & { Week: DateParams };

export type MoreStackParamList = CalendarViewParamList & {
  More: undefined;
  Month: DateParams;
  Year: { year?: string } | undefined;
  Map: undefined;
  Settings: undefined;
  Currency: undefined;
  Store: undefined;
};

export type LogsStackParamList = {
  Calls: undefined;
  Vehicles: undefined;
  VehicleDetail: { vehicleId: string };
};

export type TabParamList = {
  WeekTab: NavigatorScreenParams<WeekStackParamList> | undefined;
  Birthdays: undefined;
  Todos: undefined;
  LogsTab: NavigatorScreenParams<LogsStackParamList> | undefined;
  MoreTab: NavigatorScreenParams<MoreStackParamList> | undefined;
};

/** An editor edits the record that its id names. Without an id it creates one from `initialValues`. */
export type RootStackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  EventDetail: { occurrence: OccurrenceReference };
  EventEditor: { occurrence?: OccurrenceReference; initialValues?: Partial<EventDraft> };
  TodoEditor: { todoId?: string; initialValues?: Partial<TodoDraft> };
  /** `todoId` is the to-do that a new call was made for. Saving offers to complete it. */
  CallEditor: { callId?: string; initialValues?: Partial<CallDraft>; todoId?: string };
  Contact: { contact: ContactReference };
  VehicleEditor: { vehicleId?: string };
  TripEditor: { tripId?: string; initialValues?: Partial<Omit<Trip, 'id'>> };
  RefuelEditor: { refuelId?: string; vehicleId?: string };
  CostEditor: { costId?: string; vehicleId?: string };
  /** Without `period`, the report covers all trips. */
  MileageReport: { vehicleId: string; period?: DateRange };
  Export: { vehicleId?: string };
  Import: { vehicleId?: string };
  Backup: undefined;
};

export type RootNavigation = NativeStackNavigationProp<RootStackParamList>;

export type RootScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;

type NestedNavigation<ParamList extends ParamListBase> = CompositeNavigationProp<
  NativeStackNavigationProp<ParamList>,
  RootNavigation
>;

type NestedScreenProps<ParamList extends ParamListBase, Name extends keyof ParamList> = {
  navigation: NestedNavigation<ParamList>;
  route: RouteProp<ParamList, Name>;
};

export type CalendarViewNavigation = NestedNavigation<CalendarViewParamList>;

export type CalendarViewScreenProps<Name extends keyof CalendarViewParamList> = NestedScreenProps<
  CalendarViewParamList,
  Name
>;

export type WeekScreenProps = NestedScreenProps<WeekStackParamList, 'Week'>;

export type MoreScreenProps<Name extends keyof MoreStackParamList> = NestedScreenProps<
  MoreStackParamList,
  Name
>;

export type LogsScreenProps<Name extends keyof LogsStackParamList> = NestedScreenProps<
  LogsStackParamList,
  Name
>;
