import { shrinkPhoto } from '@/lib/device/photo-library';

jest.mock('expo-image-manipulator', () => {
  const image = {
    width: 800,
    height: 600,
    release() {},
    saveAsync: async ({ format }) => ({ uri: `small.${format}` }),
  };
  return {
    SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
    ImageManipulator: { manipulate: () => ({ renderAsync: async () => image, release() {} }) },
  };
});

test('a phone sends what may be transparent as a PNG, and every other picture as a JPEG', async () => {
  const picked = ['plan.png', 'sticker.WEBP', 'camera.heic', 'camera.jpeg'];
  const shrunk = await Promise.all(picked.map((name) => shrinkPhoto(`file:///cache/${name}`)));
  expect(shrunk).toEqual(['small.png', 'small.png', 'small.jpeg', 'small.jpeg']);
});
