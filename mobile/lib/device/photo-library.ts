import { limits } from '@estate/contract';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';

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

/** An upright JPEG within the size limit, whatever the original was. */
export async function shrinkPhoto(uri: string): Promise<string> {
  const context = ImageManipulator.manipulate(uri);
  let image = await context.renderAsync();
  if (Math.max(image.width, image.height) > limits.photoEdge) {
    context.resize(image.width > image.height ? { width: limits.photoEdge } : { height: limits.photoEdge });
    // A camera's full picture takes tens of megabytes, which would wait for the garbage collector.
    image.release();
    image = await context.renderAsync();
  }
  const saved = await image.saveAsync({ format: SaveFormat.JPEG, compress: 0.8 });
  image.release();
  context.release();
  return saved.uri;
}
