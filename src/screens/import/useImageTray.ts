import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { IMAGE_LIMITS, type ImageProblem } from '@/core/importing/imageLimits';
import { imagePicker } from '@/services/images/pickImages';
import type { PickedImage } from '@/services/images/pickImages.types';
import type { ScanInput } from '@/services/ocr/types';
import { reasonOf } from '@/store/failureText';
import { t } from '@/translations';

interface Tray {
  images: ScanInput[];
  problems: string[];
  isCameraDenied: boolean;
}

export interface ImageTray extends Tray {
  choose(): Promise<void>;
  capture(): Promise<void>;
  move(index: number, by: number): void;
  rotate(index: number): void;
  remove(index: number): void;
}

export const imageProblemText = (problem: ImageProblem, name: string | null): string =>
  t(`imageImport:problem.${problem}`, { name: name || t('imageImport:unnamed') });

function withPicked(tray: Tray, picked: PickedImage[] | 'denied'): Tray {
  if (picked === 'denied') return { ...tray, isCameraDenied: true };
  const images = [...tray.images];
  const problems: string[] = [];
  for (const image of picked) {
    if (!image.problem && images.length < IMAGE_LIMITS.count)
      images.push({ uri: image.uri, quarterTurns: 0 });
    else problems.push(imageProblemText(image.problem ?? 'tooMany', image.name));
  }
  return { images, problems: problems.slice(0, IMAGE_LIMITS.count), isCameraDenied: false };
}

/** The images chosen for one recipe. While `isOpen`, dropped and pasted ones join them. */
export function useImageTray(isOpen: boolean): ImageTray {
  const [tray, setTray] = useState<Tray>({ images: [], problems: [], isCameraDenied: false });
  const takesDrops = useIsFocused() && isOpen;
  const add = (picking: Promise<PickedImage[] | 'denied'>): Promise<void> =>
    picking.then(
      picked => setTray(current => withPicked(current, picked)),
      (error: unknown) => setTray(current => ({ ...current, problems: [reasonOf(error)] })),
    );
  const rearrange = (change: (images: ScanInput[]) => unknown): void => {
    const images = [...tray.images];
    change(images);
    setTray({ ...tray, images, problems: [] });
  };

  useEffect(() => {
    if (takesDrops)
      return imagePicker.onHandedOver(picked => setTray(current => withPicked(current, picked)));
  }, [takesDrops]);

  const releaseAll = useEffectEvent(() => tray.images.forEach(image => imagePicker.release(image.uri)));
  useEffect(() => () => releaseAll(), []);

  return {
    ...tray,
    choose: () => add(imagePicker.fromLibrary(Math.max(1, IMAGE_LIMITS.count - tray.images.length))),
    capture: () => add(imagePicker.fromCamera()),
    move: (index, by) => rearrange(images => images.splice(index + by, 0, ...images.splice(index, 1))),
    remove: index =>
      rearrange(images => images.splice(index, 1).forEach(image => imagePicker.release(image.uri))),
    rotate: index =>
      setTray({
        ...tray,
        images: tray.images.map((image, at) =>
          at === index ? { ...image, quarterTurns: (image.quarterTurns + 1) % 4 } : image,
        ),
      }),
  };
}
