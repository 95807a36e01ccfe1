import { ImageManipulator } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';

import { photoPicker } from '../../src/lib/photoPicker';

jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

function mockPickedPhoto(width, height) {
  const saveAsync = async ({ format }) => ({ uri: `file:///converted.${format}` });
  const manipulation = { resize: jest.fn(), renderAsync: jest.fn(async () => ({ saveAsync })) };
  launchImageLibraryAsync.mockResolvedValue({ assets: [{ uri: 'file:///a.heic', width, height }] });
  ImageManipulator.manipulate.mockReturnValue(manipulation);
  return manipulation;
}

it('resolves with null when the user cancels', async () => {
  launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await photoPicker.pickPhoto()).toBeNull();
});

it('converts a HEIC photo to a JPEG upload', async () => {
  mockPickedPhoto(800, 600);

  const { uploadPart } = await photoPicker.pickPhoto();

  expect(uploadPart).toMatchObject({ uri: 'file:///converted.jpeg', type: 'image/jpeg' });
});

it.each([
  [4032, 3024, [{ width: 1600 }]],
  [1200, 9000, [{ height: 1600 }]],
  [800, 600, []],
  [0, 0, []],
])('limits the longer side of a %i × %i photo', async (width, height, expectedSizes) => {
  const { resize } = mockPickedPhoto(width, height);

  await photoPicker.pickPhoto();

  expect(resize.mock.calls.flat()).toEqual(expectedSizes);
});

it('rejects when the photo cannot be decoded', async () => {
  mockPickedPhoto(800, 600).renderAsync.mockRejectedValue(new Error('Corrupted image'));

  await expect(photoPicker.pickPhoto()).rejects.toThrow('Corrupted image');
});
