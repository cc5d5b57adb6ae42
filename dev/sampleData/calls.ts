// SCAFFOLD
import type { DevScenario } from '../scenario';
import type { SampleOptions } from './sampleOptions';

export function createCallsSample(_options: SampleOptions): DevScenario {
  return {};
}
