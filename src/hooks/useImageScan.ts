import { useState } from 'react';
import { environment } from '@/services/environment';
import { imagePicker } from '@/services/images/pickImages';
import { scanImages } from '@/services/ocr/scanImages';
import type { ScanInput } from '@/services/ocr/types';
import { reasonOf } from '@/store/failureText';
import { draftFromScan } from '@/store/importing/importImages';
import { discardDraft } from '@/store/library/drafts';
import { t } from '@/translations';
import { useCancellable } from './useCancellable';
import { useWrite } from './useNotify';

interface ImageScan {
  /** Each image's share done while reading, else null. */
  progress: readonly number[] | null;
  failure: string | null;
  start(images: ScanInput[]): void;
  cancel(): void;
}

export function useImageScan(onDraft: (id: string) => void): ImageScan {
  const write = useWrite();
  const task = useCancellable();
  const [progress, setProgress] = useState<readonly number[]>([]);
  const [failure, setFailure] = useState<string | null>(null);

  const scan = async (images: ScanInput[], signal: AbortSignal): Promise<void> => {
    const onProgress = (image: number, share: number): void =>
      setProgress(shares => shares.map((earlier, index) => (index === image ? share : earlier)));
    const result = await scanImages(images, { signal, onProgress });
    const id = await write(draftFromScan(result));
    result.uprightUris.forEach(uri => imagePicker.release(uri));
    if (id && signal.aborted) await write(discardDraft(id));
    else if (id) onDraft(id);
  };
  const explain = async (error: unknown): Promise<void> =>
    setFailure((await environment.isOnline()) ? reasonOf(error) : t('imageImport:engineOffline'));

  return {
    progress: task.isRunning ? progress : null,
    failure,
    cancel: task.cancel,
    start(images) {
      setFailure(null);
      setProgress(images.map(() => 0));
      task.start(
        signal => scan(images, signal),
        error => void explain(error),
      );
    },
  };
}
