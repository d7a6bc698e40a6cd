import { type ReactElement, useState } from 'react';
import { type Control, useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { ChoicePill } from '@/components/atomic/ChoicePill';
import { Hint } from '@/components/atomic/Hint';
import { Touchable } from '@/components/atomic/Touchable';
import { PhotoViewer } from '@/components/dialogs/PhotoViewer';
import { DishPicture } from '@/components/molecules/DishPicture';
import { imageProblemText } from '@/screens/import/useImageTray';
import type { EditorValues } from '@/schemas/recipeForm';
import { imagePicker } from '@/services/images/pickImages';
import type { PickedImage } from '@/services/images/pickImages.types';
import { reasonOf } from '@/store/failureText';
import { corner, layout, space } from '@/styles/metrics';
import { t } from '@/translations';

interface Props {
  control: Control<EditorValues>;
  /** The images that the draft was read from. */
  scans: readonly string[];
  addPhoto(uri: string): Promise<string | undefined>;
}

export function PhotoField({ control, scans, addPhoto }: Props): ReactElement {
  const { value: photoPath, onChange } = useController({ control, name: 'photoPath' }).field;
  const [problem, setProblem] = useState<string | null>(null);
  const [isZoomed, setIsZoomed] = useState(false);

  const take = async (picked: PickedImage[] | 'denied'): Promise<void> => {
    if (picked === 'denied')
      return setProblem(`${t('imageImport:cameraDenied')}. ${t('imageImport:cameraDeniedBody')}`);
    const [image] = picked;
    setProblem(image?.problem ? imageProblemText(image.problem, image.name) : null);
    if (!image || image.problem) return;
    const name = await addPhoto(image.uri);
    imagePicker.release(image.uri);
    if (name) onChange(name);
  };
  const pick = (picking: Promise<PickedImage[] | 'denied'>): void =>
    void picking.then(take).catch((error: unknown) => setProblem(reasonOf(error)));

  return (
    <View>
      {photoPath && (
        <Touchable aria-label={t('common:photo')} onPress={() => setIsZoomed(true)}>
          <DishPicture title="" photoPath={photoPath} height={180} style={styles.photo} />
        </Touchable>
      )}
      <View style={[layout.wrap, styles.choices]}>
        <ChoicePill
          icon="image-outline"
          label={t('editor:choosePhoto')}
          onPress={() => pick(imagePicker.fromLibrary(1))}
        />
        {imagePicker.hasCamera && (
          <ChoicePill
            icon="camera-outline"
            label={t('editor:takePhoto')}
            onPress={() => pick(imagePicker.fromCamera())}
          />
        )}
        {scans.map((scan, index) => (
          <ChoicePill
            key={scan}
            icon="file-image-outline"
            label={t('editor:keepScan', { count: scans.length, number: index + 1 })}
            checked={scan === photoPath}
            onPress={() => onChange(scan === photoPath ? null : scan)}
          />
        ))}
        {photoPath && (
          <ChoicePill icon="close" label={t('editor:removePhoto')} onPress={() => onChange(null)} />
        )}
      </View>
      {problem && <Hint isError>{problem}</Hint>}
      {isZoomed && photoPath && <PhotoViewer photoPath={photoPath} onClose={() => setIsZoomed(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  photo: { borderRadius: corner.card, marginBottom: space.xs },
  choices: { rowGap: 0 },
});
