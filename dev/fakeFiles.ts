import type { FileService } from '../src/services/files';
import type { FakeContext } from './scenario';

export type FilesScenario = {
  /** What the picker returns. `size` defaults to the length of `text`. Without it, it cancels. */
  pickedFile?: { name: string; text: string; size?: number };
  failingFileOperations?: FileOperation[];
};

type FileOperation = 'pick' | 'read' | 'share';

/** The `text` of a PDF is its HTML source. */
type SharedFile = { name: string; type: 'csv' | 'json' | 'pdf'; text: string };

type FakeFiles = FileService & {
  sharedFiles: SharedFile[];
  /** The number of times that a picked file's content was read. */
  readCount: number;
  /** Receives each shared file, and picks files while the scenario has no `pickedFile`. */
  hostFiles?: FileService;
};

export function createFakeFiles({ scenario }: FakeContext): FakeFiles {
  function throwIfFailing(operation: FileOperation): void {
    if (scenario.failingFileOperations?.includes(operation)) {
      throw new Error(`failingFileOperations includes "${operation}"`);
    }
  }

  const files: FakeFiles = {
    sharedFiles: [],
    readCount: 0,
    pickFile: async () => {
      throwIfFailing('pick');
      if (!scenario.pickedFile) return files.hostFiles?.pickFile() ?? null;
      const { name, text, size = text.length } = scenario.pickedFile;
      return {
        name,
        size,
        readText: async () => {
          throwIfFailing('read');
          files.readCount += 1;
          return text;
        },
      };
    },
    shareTextFile: async (file) => {
      throwIfFailing('share');
      files.sharedFiles.push(file);
      await files.hostFiles?.shareTextFile(file);
    },
    sharePdf: async (file) => {
      throwIfFailing('share');
      files.sharedFiles.push({ name: file.name, type: 'pdf', text: file.html });
      await files.hostFiles?.sharePdf(file);
    },
  };
  return files;
}
