// SCAFFOLD
import type { Billing } from '../billing';

export function createDeviceBilling(): Billing {
  throw new Error('SCAFFOLD');
}
