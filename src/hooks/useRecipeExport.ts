import type { FilePurpose } from '@/core/recipeFile/write';
import { files } from '@/services/files/files';
import { reasonOf } from '@/store/failureText';
import { exportFile } from '@/store/recipeFile/exportFile';
import { t } from '@/translations';
import { useNotify } from './useNotify';
import { useAppDispatch } from './useStore';

// A second export would take the first one's file from under it on phones.
let running: Promise<void> | null = null;

function oneAtATime(task: () => Promise<void>): Promise<void> {
  running ??= task().finally(() => (running = null));
  return running;
}

/** Makes one recipe file. It never rejects: a notice says what was left out or went wrong. */
export function useRecipeExport(purpose: FilePurpose = 'export'): (ids: readonly string[]) => Promise<void> {
  const dispatch = useAppDispatch();
  const notify = useNotify();
  return ids =>
    oneAtATime(() =>
      dispatch(exportFile(ids, purpose, files)).then(
        ({ written, locked, damaged, handover }) => {
          const sentences = [
            handover === 'downloaded' && t('sharing:downloaded', { count: written }),
            locked > 0 && t('sharing:lockedLeftOut', { count: locked }),
            damaged > 0 && t('sharing:damagedLeftOut', { count: damaged }),
          ].filter(Boolean);
          if (sentences.length > 0) notify(sentences.join(' '));
        },
        (error: unknown) => notify(t('sharing:fileNotWritten', { reason: reasonOf(error) })),
      ),
    );
}
