// SCAFFOLD
import type { FileService } from '../src/services/files';
import type { FakeContext } from './scenario';

export type FilesScenario = object;
export function createFakeFiles(_context: FakeContext): FileService {
  return {
    pickFile: async () => null,
    shareTextFile: async () => undefined,
    sharePdf: async () => undefined,
  };
}
