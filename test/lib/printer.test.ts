import { File } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import { printer } from '../../src/lib/printer';

jest.mock('expo-print', () => ({ printAsync: jest.fn(), printToFileAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({ File: jest.fn(), Paths: { cache: 'file:///cache' } }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

it('resolves when the user closes the iOS print dialog', async () => {
  printAsync.mockRejectedValue({ code: 'ERR_PRINT_INCOMPLETE' });

  await expect(printer.printHtml('<p>Poster</p>')).resolves.toBeUndefined();
  expect(printAsync).toHaveBeenCalledWith({ html: '<p>Poster</p>' });
});

it('rejects when the print job fails', async () => {
  const error = { code: 'ERR_PRINTING_JOB_FAILED' };
  printAsync.mockRejectedValue(error);

  await expect(printer.printHtml('<p>Poster</p>')).rejects.toBe(error);
});

it('shares the rendered PDF under the given file name', async () => {
  const moveFile = jest.fn();
  File.mockImplementation((...parts) => ({ uri: parts.join('/'), move: moveFile }));
  printToFileAsync.mockResolvedValue({ uri: 'file:///cache/Print/3f2a.pdf' });

  await printer.sharePdf('receipt-7.pdf', '<p>Receipt</p>');

  const uri = 'file:///cache/receipt-7.pdf';
  expect(moveFile).toHaveBeenCalledWith(expect.objectContaining({ uri }), { overwrite: true });
  expect(shareAsync).toHaveBeenCalledWith(
    uri,
    expect.objectContaining({ mimeType: 'application/pdf' }),
  );
});
