// SCAFFOLD
import type { DevScenario } from '../scenario';
import type { SampleOptions } from './sampleOptions';

export function createContactsSample(_options: SampleOptions): DevScenario {
  return {};
}
