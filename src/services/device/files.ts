import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { PAGE_MARGIN_POINTS } from '../../lib/report/reportStyles';
import type { FileService, PickedFile } from '../files';

const SHARING_OPTIONS = {
  csv: { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' },
  json: { mimeType: 'application/json', UTI: 'public.json' },
  pdf: { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' },
};

/** A4 in points. Only iOS applies `margins`; Android takes them from the `@page` rule. */
const PDF_PAGE = {
  width: 595,
  height: 842,
  margins: {
    top: PAGE_MARGIN_POINTS,
    right: PAGE_MARGIN_POINTS,
    bottom: PAGE_MARGIN_POINTS,
    left: PAGE_MARGIN_POINTS,
  },
};

async function pickFile(): Promise<PickedFile | null> {
  // Document providers label CSV and JSON files inconsistently, so a type filter would hide some.
  const { assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true });
  const asset = assets?.[0];
  if (!asset) return null;
  const file = new File(asset.uri);
  return { name: asset.name, size: file.size, readText: () => file.text() };
}

// A shared file stays in the cache: on Android the receiving app reads it after the sheet closes.
export function createDeviceFiles(): FileService {
  return {
    pickFile,
    shareTextFile: async ({ name, type, text }) => {
      const file = new File(Paths.cache, name);
      file.create({ overwrite: true });
      file.write(text);
      await shareAsync(file.uri, SHARING_OPTIONS[type]);
    },
    sharePdf: async ({ name, html }) => {
      const { uri } = await printToFileAsync({ html, ...PDF_PAGE });
      const file = new File(Paths.cache, name);
      await new File(uri).move(file, { overwrite: true });
      await shareAsync(file.uri, SHARING_OPTIONS.pdf);
    },
  };
}
