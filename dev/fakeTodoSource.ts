// SCAFFOLD
import type { FakeContext } from './scenario';

export type TodoScenario = object;
export function createFakeTodoSource(_context: FakeContext): object {
  return {};
}
