import { getDocumentAsync } from 'expo-document-picker';

import { files } from './files';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

const ASSET = { uri: 'file:///cache/1f.csv', name: 'export.csv', size: 120, mimeType: 'text/csv' };

test('a cancelled picker resolves to null', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await files.pickFile()).toBeNull();
});

test("a picked file becomes a part for React Native's FormData", async () => {
  getDocumentAsync.mockResolvedValue({ canceled: false, assets: [ASSET] });

  expect(await files.pickFile()).toEqual({
    name: 'export.csv',
    size: 120,
    formDataPart: { uri: ASSET.uri, name: 'export.csv', type: 'text/csv' },
  });
});

test('a file of unknown MIME type still gets a type', async () => {
  const assets = [{ ...ASSET, mimeType: undefined }];
  getDocumentAsync.mockResolvedValue({ canceled: false, assets });

  const { formDataPart } = await files.pickFile();

  expect(formDataPart.type).toBe('application/octet-stream');
});
