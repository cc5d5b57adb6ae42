// SCAFFOLD
import type { TodoSource } from '../todos';

export function createDeviceTodoSource(): TodoSource {
  throw new Error('SCAFFOLD');
}
