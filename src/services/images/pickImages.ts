import { Camera } from 'expo-camera';
import { type ImagePickerResult, launchCameraAsync, launchImageLibraryAsync } from 'expo-image-picker';
import { sizeProblem } from '@/core/importing/imageLimits';
import type { ImageChooser, PickedImage } from './pickImages.types';

function picked({ assets }: ImagePickerResult): PickedImage[] {
  return (assets ?? []).map(asset => {
    const [name, problem] = [asset.fileName ?? null, sizeProblem(asset)];
    return problem ? { name, problem } : { name, uri: asset.uri };
  });
}

export const imagePicker: ImageChooser = {
  hasCamera: true,
  // The system's picker hands over only what the cook chooses, so it needs no permission.
  fromLibrary: async most =>
    picked(
      await launchImageLibraryAsync({
        quality: 1,
        allowsMultipleSelection: most > 1,
        selectionLimit: most,
        orderedSelection: true,
      }),
    ),
  async fromCamera() {
    const { granted } = await Camera.requestCameraPermissionsAsync();
    return granted ? picked(await launchCameraAsync({ quality: 1 })) : 'denied';
  },
  onHandedOver: () => () => undefined,
  // The picker's copies lie in the cache folder, which the system clears.
  release: () => undefined,
};
