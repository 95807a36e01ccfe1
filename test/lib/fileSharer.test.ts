import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { fileSharer } from '../../src/lib/fileSharer';

jest.mock('expo-file-system', () => ({ File: jest.fn(), Paths: { cache: 'file:///cache' } }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const CONTENT = new Uint8Array([0x50, 0x4b, 0x03, 0x04]);
const writeFile = jest.fn();

beforeEach(() => {
  jest.resetAllMocks();
  File.mockImplementation((directory, name) => ({
    uri: `${directory}/${name}`,
    create: jest.fn(),
    write: writeFile,
  }));
});

it('shares the unchanged bytes as an XLSX file', async () => {
  await fileSharer.shareXlsx('members.xlsx', CONTENT);

  expect(writeFile).toHaveBeenCalledWith(CONTENT);
  expect(shareAsync).toHaveBeenCalledWith(
    'file:///cache/members.xlsx',
    expect.objectContaining({
      mimeType: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
    }),
  );
});

it('does not open the share sheet when the file cannot be written', async () => {
  writeFile.mockImplementation(() => {
    throw new Error('ENOSPC');
  });

  await expect(fileSharer.shareXlsx('members.xlsx', CONTENT)).rejects.toThrow('ENOSPC');
  expect(shareAsync).not.toHaveBeenCalled();
});

it('rejects when the share sheet fails to open', async () => {
  shareAsync.mockRejectedValue(new Error('Sharing in progress'));

  await expect(fileSharer.shareXlsx('members.xlsx', CONTENT)).rejects.toThrow(
    'Sharing in progress',
  );
});
