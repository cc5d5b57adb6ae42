import { getDocumentAsync } from 'expo-document-picker';
import type { FileService } from '../../src/services/files';

function downloadText(name: string, text: string): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([text]));
  link.download = name;
  link.click();
  URL.revokeObjectURL(link.href);
}

/** Picks with the browser's file dialog and shares by download. A PDF downloads as its HTML. */
export const browserFiles: FileService = {
  pickFile: async () => {
    const { assets } = await getDocumentAsync({ base64: false });
    const file = assets?.[0]?.file;
    return file ? { name: file.name, size: file.size, readText: () => file.text() } : null;
  },
  shareTextFile: async ({ name, text }) => downloadText(name, text),
  sharePdf: async ({ name, html }) => downloadText(`${name}.html`, html),
};
