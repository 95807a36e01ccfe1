import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';

import { createLocalFile } from './localFiles';
import type { PhotoPicker } from '../types/files';

const MAX_SIDE_PIXELS = 1600;

export const photoPicker: PhotoPicker = {
  async pickPhoto() {
    // The system picker requires no permission.
    const asset = (await launchImageLibraryAsync({ mediaTypes: 'images' })).assets?.[0];
    if (!asset) return null;

    const manipulation = ImageManipulator.manipulate(asset.uri);
    // Both dimensions are 0 when the system does not report them.
    if (Math.max(asset.width, asset.height) > MAX_SIDE_PIXELS) {
      manipulation.resize({ [asset.width > asset.height ? 'width' : 'height']: MAX_SIDE_PIXELS });
    }
    const image = await manipulation.renderAsync();
    // iOS returns HEIC photos unchanged, and the server does not decode that format.
    const { uri } = await image.saveAsync({ format: SaveFormat.JPEG, compress: 0.85 });
    return createLocalFile(uri, 'photo.jpg', 'image/jpeg');
  },
};
