import { type CalendarDate, type Instant, toCalendarDate } from '../lib/dates/calendarDate';
import type { Region } from '../lib/locale/region';
import type { ProductId } from '../lib/purchases/products';
import type { Services } from '../services/services';

export type UpgradeRequest = {
  productId: ProductId;
  /** Continues the action that was locked. */
  onUnlock?: () => void;
  /** Names the locked action, in place of the product's general title. */
  title?: string;
};

export type SnackbarMessage = { text: string; action?: { label: string; onPress: () => void } };

/** State that resets when the app restarts. */
export type TransientState = {
  /** Updated once a minute and on returning to the foreground. */
  now: Instant;
  today: CalendarDate;
  region: Region;
  /** A day in the week that the Week and Map screens show. */
  selectedDate: CalendarDate;
  openFormCount: number;
  upgradeRequest: UpgradeRequest | null;
  /** Purchases that await approval or payment. */
  pendingProductIds: ProductId[];
  snackbarMessage: SnackbarMessage | null;
};

export function createTransientState(services: Services): TransientState {
  const now = services.clock.getNow();
  const today = toCalendarDate(now);
  return {
    now,
    today,
    region: services.getRegion(),
    selectedDate: today,
    openFormCount: 0,
    upgradeRequest: null,
    pendingProductIds: [],
    snackbarMessage: null,
  };
}
