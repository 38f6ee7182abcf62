import { getDocumentAsync } from 'expo-document-picker';
import { shareAsync } from 'expo-sharing';

import { fileService } from './files';

const mockBytesByUri = new Map();

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'file:///cache' },
  File: function File(...segments) {
    this.uri = segments.join('/');
    this.size = mockBytesByUri.get(this.uri)?.length ?? 0;
    this.bytes = async () => mockBytesByUri.get(this.uri);
    this.write = (bytes) => mockBytesByUri.set(this.uri, bytes);
    this.create = (options) => {
      if (mockBytesByUri.has(this.uri) && !options?.overwrite) throw new Error('File exists');
    };
  },
}));

const CSV_FILE = { name: 'Ridge.csv', mimeType: 'text/csv', text: '\uFEFFå' };

beforeEach(() => {
  jest.resetAllMocks();
  mockBytesByUri.clear();
});

test('a cancelled picker gives null', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
  expect(await fileService.pickFile()).toBeNull();
});

test('a picked file has its size also when the provider states none', async () => {
  mockBytesByUri.set('file:///cache/copy', Uint8Array.of(1, 2, 3));
  getDocumentAsync.mockResolvedValue({ assets: [{ name: 'a.csv', uri: 'file:///cache/copy' }] });
  expect(await fileService.pickFile()).toMatchObject({ name: 'a.csv', sizeBytes: 3 });
});

test('a shared file is UTF-8 and keeps its byte order mark', async () => {
  await fileService.shareFile(CSV_FILE);
  const [sharedUri] = shareAsync.mock.calls[0];
  expect([...mockBytesByUri.get(sharedUri)]).toEqual([0xef, 0xbb, 0xbf, 0xc3, 0xa5]);
});

test('the same name can be shared twice', async () => {
  await fileService.shareFile(CSV_FILE);
  await fileService.shareFile(CSV_FILE);
  expect(shareAsync).toHaveBeenCalledTimes(2);
});
