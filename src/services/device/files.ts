// SCAFFOLD
import type { FileService } from '../files';

export function createDeviceFiles(): FileService {
  throw new Error('SCAFFOLD');
}
