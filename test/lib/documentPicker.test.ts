import { getDocumentAsync } from 'expo-document-picker';

import { documentPicker } from '../../src/lib/documentPicker';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

it('returns the chosen file as a form part with its size', async () => {
  const asset = { uri: 'file:///cache/1.csv', name: 'clients.csv', size: 42 };
  jest
    .mocked(getDocumentAsync)
    .mockResolvedValue({ canceled: false, assets: [{ ...asset, lastModified: 0 }] });

  expect(await documentPicker.pickDocument()).toMatchObject({
    sizeBytes: 42,
    uploadPart: { uri: asset.uri, name: asset.name, type: 'application/octet-stream' },
  });
});

it('returns null when the user cancels', async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });

  expect(await documentPicker.pickDocument()).toBeNull();
});

it('rejects when the provider cannot supply the file', async () => {
  jest.mocked(getDocumentAsync).mockRejectedValue(new Error('Failed to read the document'));

  await expect(documentPicker.pickDocument()).rejects.toThrow();
});
