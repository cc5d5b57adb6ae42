export type PickedFile = {
  name: string;
  /** In bytes. It is known before the file is read. */
  size: number;
  readText: () => Promise<string>;
};

/** The `name` of a shared file includes its extension and contains no path separator. */
export type FileService = {
  /** Opens the system's document picker. Resolves to null if it is cancelled. */
  pickFile: () => Promise<PickedFile | null>;
  /** Writes `text` as UTF-8 and opens the share sheet. */
  shareTextFile: (file: { name: string; type: 'csv' | 'json'; text: string }) => Promise<void>;
  /** Renders `html` as a PDF and opens the share sheet. */
  sharePdf: (file: { name: string; html: string }) => Promise<void>;
};
