// SCAFFOLD
import type { DevScenario } from '../scenario';
import type { SampleOptions } from './sampleOptions';

export function createVehiclesSample(_options: SampleOptions): DevScenario {
  return {};
}
