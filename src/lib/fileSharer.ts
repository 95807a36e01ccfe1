import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { type FileSharer, XLSX_MEDIA_TYPE } from '../types/files';

export const fileSharer: FileSharer = {
  async shareXlsx(fileName, content) {
    const file = new File(Paths.cache, fileName);
    file.create({ overwrite: true });
    file.write(content);
    await shareAsync(file.uri, {
      mimeType: XLSX_MEDIA_TYPE,
      UTI: 'org.openxmlformats.spreadsheetml.sheet',
    });
  },
};
