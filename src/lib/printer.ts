import { File, Paths } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import type { Printer } from '../types/files';

// iOS rejects with this code when the user closes the print dialog. Android resolves instead.
const CANCELLED_ERROR_CODE = 'ERR_PRINT_INCOMPLETE';

export const printer: Printer = {
  printHtml: (html) =>
    printAsync({ html }).catch((error: { code?: string }) => {
      if (error.code !== CANCELLED_ERROR_CODE) throw error;
    }),

  async sharePdf(fileName, html) {
    const { uri } = await printToFileAsync({ html });
    // The rendered file has a random name, which the recipient would see.
    const file = new File(Paths.cache, fileName);
    await new File(uri).move(file, { overwrite: true });
    await shareAsync(file.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
  },
};
