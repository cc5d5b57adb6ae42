// SCAFFOLD
import type { FakeContext } from './scenario';

export function createFakeSettingsPane(_context: FakeContext): null {
  return null;
}
