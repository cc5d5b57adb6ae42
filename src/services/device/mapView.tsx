// SCAFFOLD
import type { MapViewComponent } from '../maps';

export function getDeviceMapView(): MapViewComponent {
  throw new Error('SCAFFOLD');
}
