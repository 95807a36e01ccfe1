import { printAsync } from 'expo-print';

import type { Printer } from '../types/files';

export const printer: Printer = {
  printHtml: (html) => printAsync({ html }),
};
