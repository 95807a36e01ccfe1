import { printAsync } from 'expo-print';

import { printer } from '../../src/lib/printer';

jest.mock('expo-print', () => ({ printAsync: jest.fn() }));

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
