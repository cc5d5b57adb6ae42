// SCAFFOLD
import type { FakeContext } from './scenario';

export type MapScenario = object;
export function createFakeGeocoder(_context: FakeContext): object {
  return {};
}
export function getFakeMapView(_context: FakeContext): null {
  return null;
}
