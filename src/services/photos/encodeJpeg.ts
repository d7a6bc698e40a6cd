import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import type { EncodeJpeg } from './photoStore.types';

export const encodeJpeg: EncodeJpeg = async (uri, longestSide, quality) => {
  const context = ImageManipulator.manipulate(uri);
  const { width, height } = await context.renderAsync();
  if (Math.max(width, height) > longestSide) {
    context.resize(width > height ? { width: longestSide } : { height: longestSide });
  }
  const image = await context.renderAsync();
  const saved = new File((await image.saveAsync({ format: SaveFormat.JPEG, compress: quality })).uri);
  const base64 = await saved.base64();
  saved.delete();
  return base64;
};
