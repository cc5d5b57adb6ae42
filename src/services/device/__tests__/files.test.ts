import { getDocumentAsync } from 'expo-document-picker';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { createDeviceFiles } from '../files';

const mockTextsByUri = new Map<string, string>();

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'file:///cache' },
  File: jest.fn((...segments: string[]) => {
    const uri = segments.join('/');
    return {
      uri,
      size: mockTextsByUri.get(uri)?.length,
      text: async () => mockTextsByUri.get(uri),
      create: () => mockTextsByUri.set(uri, ''),
      write: (text: string) => mockTextsByUri.set(uri, text),
      move: async (destination) => mockTextsByUri.set(destination.uri, mockTextsByUri.get(uri)),
    };
  }),
}));

it('returns null if the picker is cancelled', async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });

  expect(await createDeviceFiles().pickFile()).toBeNull();
});

it('measures the copy of a file whose provider reports no size', async () => {
  const asset = { name: 'van.csv', uri: 'file:///cache/copy', lastModified: 0 };
  mockTextsByUri.set(asset.uri, 'a,b');
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets: [asset] });

  expect(await createDeviceFiles().pickFile()).toMatchObject({ name: 'van.csv', size: 3 });
});

it('shares text as a file of its type', async () => {
  await createDeviceFiles().shareTextFile({ name: 'calls.csv', type: 'csv', text: 'a,b' });

  const [uri, options] = jest.mocked(shareAsync).mock.lastCall;
  expect([mockTextsByUri.get(uri), options.mimeType]).toEqual(['a,b', 'text/csv']);
});

it('shares the printed PDF under the given name', async () => {
  mockTextsByUri.set('file:///cache/Print/1.pdf', '%PDF');
  jest
    .mocked(printToFileAsync)
    .mockResolvedValue({ uri: 'file:///cache/Print/1.pdf', numberOfPages: 1 });

  await createDeviceFiles().sharePdf({ name: 'report.pdf', html: '<p>Trips</p>' });

  const [uri] = jest.mocked(shareAsync).mock.lastCall;
  expect([uri, mockTextsByUri.get(uri)]).toEqual(['file:///cache/report.pdf', '%PDF']);
});
