// Interfaces of the general-purpose operating system services.
import type { ComponentType, ReactNode } from 'react';
import type { Instant } from '../lib/dates/calendarDate';
import type { PermissionStatus } from '../lib/permissions';

export type Unsubscribe = () => void;

export type PermissionService = {
  getPermission: () => Promise<PermissionStatus>;
  requestPermission: () => Promise<PermissionStatus>;
};

export type Clock = {
  getNow: () => Instant;
  /** The system's current IANA time zone, which can differ from the one that `Date` has cached. */
  getTimeZone: () => string;
};

export type KeyValueStorage = {
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
};

export type SqlValue = string | number | null;

/** Runs one statement on the app's only connection and returns its rows as positional arrays. */
export type SqlExecutor = (statement: string, parameters: SqlValue[]) => Promise<SqlValue[][]>;

export type AppLifecycle = {
  /** Calls `listener` with false when the app leaves the foreground and true when it returns. */
  subscribeToForeground: (listener: (isForeground: boolean) => void) => Unsubscribe;
  /** While subscribed, the Android back button calls `listener` instead of navigating. */
  interceptBackButton: (listener: () => void) => Unsubscribe;
  hideSplashScreen: () => void;
  reloadApp: () => void;
};

export type Links = {
  /** Opens a web, `tel:`, `sms:` or `mailto:` URL. Rejects if no app handles it. */
  openUrl: (url: string) => Promise<void>;
  /** Opens the maps app with a search for `location`. */
  openMaps: (location: string) => Promise<void>;
  openSystemSettings: () => Promise<void>;
  /** Returns the deep link that launched the app. */
  getLaunchUrl: () => Promise<string | null>;
  subscribeToUrls: (listener: (url: string) => void) => Unsubscribe;
};

export type HapticFeedback = 'selection' | 'impact' | 'success' | 'error';
export type Haptics = { playFeedback: (feedback: HapticFeedback) => void };

export type Orientation = { setRotationEnabled: (isEnabled: boolean) => void };

export type DialogRequest<Value> = {
  title: string;
  message?: string;
  /** At most two, because an Android dialog has three buttons. */
  actions: { label: string; value: Value; isDestructive?: boolean }[];
  cancelLabel: string;
};

export type Dialogs = {
  /** Resolves to the value of the chosen action, or to null if the dialog is cancelled. */
  showDialog: <Value>(request: DialogRequest<Value>) => Promise<Value | null>;
};

export type DateTimePickerProps = {
  mode: 'date' | 'time';
  value: Date;
  onValueChange: (value: Date) => void;
  accessibilityLabel: string;
  /** The text of `children`, which `accessibilityLabel` hides from a screen reader. */
  valueText: string;
  accentColor: string;
  uses24HourClock: boolean;
  /** The formatted value, for platforms whose picker is a dialog and draws no control itself. */
  children: ReactNode;
};

export type DateTimePickerComponent = ComponentType<DateTimePickerProps>;
