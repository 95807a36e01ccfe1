import { printAsync } from 'expo-print';

import type { Printer } from '../types/files';

// iOS rejects with this code when the user closes the print dialog. Android resolves instead.
const CANCELLED_ERROR_CODE = 'ERR_PRINT_INCOMPLETE';

export const printer: Printer = {
  printHtml: (html) =>
    printAsync({ html }).catch((error: { code?: string }) => {
      if (error.code !== CANCELLED_ERROR_CODE) throw error;
    }),
};
