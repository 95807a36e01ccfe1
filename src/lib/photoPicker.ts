import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';

import { createLocalFile } from './localFiles';
import type { PhotoPicker } from '../types/files';

const MAX_WIDTH_PIXELS = 1600;

export const photoPicker: PhotoPicker = {
  async pickPhoto() {
    const asset = (await launchImageLibraryAsync({ mediaTypes: 'images' })).assets?.[0];
    if (!asset) return null;
    // iOS returns HEIC photos unchanged, and the server does not decode that format.
    const image = await ImageManipulator.manipulate(asset.uri)
      .resize({ width: Math.min(asset.width, MAX_WIDTH_PIXELS) })
      .renderAsync();
    const { uri } = await image.saveAsync({ format: SaveFormat.JPEG, compress: 0.85 });
    return createLocalFile(uri, 'photo.jpg', 'image/jpeg');
  },
};
