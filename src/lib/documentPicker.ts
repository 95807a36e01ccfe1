import { getDocumentAsync } from 'expo-document-picker';

import { createLocalFile } from './localFiles';
import type { DocumentPicker } from '../types/files';

export const documentPicker: DocumentPicker = {
  async pickDocument() {
    // No MIME filter: Android's providers label CSV files with many different types.
    const asset = (await getDocumentAsync()).assets?.[0];
    if (!asset) return null;
    return {
      ...createLocalFile(asset.uri, asset.name, 'application/octet-stream'),
      sizeBytes: asset.size,
    };
  },
};
