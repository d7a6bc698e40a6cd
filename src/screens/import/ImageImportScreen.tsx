import type { ReactElement } from 'react';
import { Platform, View } from 'react-native';
import { PillButton } from '@/components/atomic/PillButton';
import { Callout } from '@/components/molecules/Callout';
import { EmptyState } from '@/components/molecules/EmptyState';
import { Page } from '@/components/templates/Page';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useImageScan } from '@/hooks/useImageScan';
import { imagePicker } from '@/services/images/pickImages';
import { layout } from '@/styles/metrics';
import { t } from '@/translations';
import { TrayImage } from './TrayImage';
import { useImageTray } from './useImageTray';

const isWeb = Platform.OS === 'web';

export function ImageImportScreen(): ReactElement {
  const navigation = useAppNavigation();
  const { progress, failure, start, cancel } = useImageScan(id => navigation.replace('Review', { id }));
  const tray = useImageTray(progress === null);
  const isEmpty = tray.images.length === 0;
  const chooseLabel = t(isWeb ? 'common:chooseFile' : 'imageImport:photoLibrary');
  const sources = (
    <>
      {imagePicker.hasCamera && (
        <PillButton
          mode="outlined"
          icon="camera-outline"
          label={t('editor:takePhoto')}
          onPress={tray.capture}
        />
      )}
      <PillButton
        mode={isEmpty ? 'contained' : 'outlined'}
        icon="image-plus"
        label={chooseLabel}
        onPress={tray.choose}
      />
    </>
  );

  return (
    <Page
      title={t('importing:ways.ImageImport.title')}
      footer={
        progress ? (
          <PillButton mode="outlined" label={t('common:cancel')} onPress={cancel} />
        ) : (
          <PillButton
            mode="contained"
            label={t('common:import')}
            disabled={isEmpty}
            onPress={() => start(tray.images)}
          />
        )
      }
    >
      {tray.isCameraDenied && (
        <Callout
          tone="problem"
          icon="camera-off-outline"
          title={t('imageImport:cameraDenied')}
          body={t('imageImport:cameraDeniedBody')}
        />
      )}
      {tray.problems.length > 0 && (
        <Callout
          tone="problem"
          icon="image-off-outline"
          title={t('imageImport:notAdded')}
          body={tray.problems.join('\n')}
        />
      )}
      {failure && (
        <Callout tone="problem" icon="alert-outline" title={t('imageImport:failed')} body={failure} />
      )}
      {tray.images.map((image, index) => (
        <TrayImage key={image.uri} image={image} index={index} tray={tray} progress={progress?.[index]} />
      ))}
      {isEmpty ? (
        <EmptyState
          icon="text-recognition"
          title={t('imageImport:emptyTitle')}
          body={[t('imageImport:emptyBody'), !imagePicker.hasCamera && t('imageImport:dropHint')]
            .filter(Boolean)
            .join(' ')}
        >
          {sources}
        </EmptyState>
      ) : (
        !progress && <View style={layout.wrap}>{sources}</View>
      )}
    </Page>
  );
}
