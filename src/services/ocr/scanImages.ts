import TextRecognition from '@react-native-ml-kit/text-recognition';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { pagesToRecipe } from '@/core/importing/image/pagesToRecipe';
import { mainAngle, toPrintedLines } from './mlKit';
import type { ScanImages } from './types';
import { turnUpright } from '@/core/importing/image/upright';

export const scanImages: ScanImages = async (images, { onProgress }) => {
  const scans = await Promise.all(
    images.map(async ({ uri, quarterTurns }, index) => {
      const image = await ImageManipulator.manipulate(uri)
        .rotate(90 * quarterTurns)
        .renderAsync();
      const saved = await image.saveAsync({ format: SaveFormat.JPEG, compress: 0.92 });
      const lines = toPrintedLines(await TextRecognition.recognize(saved.uri));
      onProgress(index, 1);
      return { page: turnUpright({ ...saved, lines }, mainAngle(lines)), uri: saved.uri };
    }),
  );
  return { ...pagesToRecipe(scans.map(scan => scan.page)), uprightUris: scans.map(scan => scan.uri) };
};
