import { limits } from '@estate/contract';
import { ImageManipulator, SaveFormat, type ImageRef } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { Platform } from 'react-native';

/** The system's picker needs no permission. It may return more than `most`, since a browser ignores the limit. */
export async function choosePhotos(most: number): Promise<string[]> {
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: 'images',
    allowsMultipleSelection: most > 1,
    selectionLimit: most,
    orderedSelection: true,
  });
  return assets?.map(({ uri }) => uri) ?? [];
}

/** By the name that a phone's picker gives its copy. A browser's address has no such ending. */
const MAY_BE_TRANSPARENT = /\.(png|webp|gif)$/i;

/** In a browser, each rendering also has a PNG of its own, which lasts until its address is revoked. */
function release(image: ImageRef & { uri?: string }): void {
  if (Platform.OS === 'web' && image.uri) URL.revokeObjectURL(image.uri);
  image.release();
}

/**
 * An upright picture within the size limit, whatever the original was. JPEG turns what is transparent black.
 * So a browser first paints it white, and a phone, which cannot, sends a PNG for the server to do the same.
 */
export async function shrinkPhoto(uri: string): Promise<string> {
  const context = ImageManipulator.manipulate(uri);
  let image = await context.renderAsync();
  if (Math.max(image.width, image.height) > limits.photoEdge) {
    context.resize(image.width > image.height ? { width: limits.photoEdge } : { height: limits.photoEdge });
    // A camera's full picture takes tens of megabytes, which would wait for the garbage collector.
    release(image);
    image = await context.renderAsync();
  }
  if (Platform.OS === 'web') {
    context.extent({ backgroundColor: 'white', width: image.width, height: image.height });
    release(image);
    image = await context.renderAsync();
  }
  const format = MAY_BE_TRANSPARENT.test(uri) ? SaveFormat.PNG : SaveFormat.JPEG;
  const saved = await image.saveAsync({ format, compress: 0.8 });
  release(image);
  context.release();
  return saved.uri;
}
