// SCAFFOLD
import type { DevScenario } from '../scenario';
import type { SampleOptions } from './sampleOptions';

export function createTodosSample(_options: SampleOptions): DevScenario {
  return {};
}
