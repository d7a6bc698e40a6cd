import { useState } from 'react';
import { pageKey } from '@/core/links';
import type { RecipeSummary } from '@/core/model';
import { writeFailureText } from '@/store/failureText';
import { type ImportFailure, importPage } from '@/store/importing/importPage';
import { selectRecipesByPage } from '@/store/library/selectors';
import { useCancellable } from './useCancellable';
import { useNotify } from './useNotify';
import { useAppDispatch, useAppSelector } from './useStore';

export interface FailedImport {
  url: string;
  failure: ImportFailure;
  text?: string;
}

interface PageImporter {
  stage: 'fetchingPage' | 'fetchingPhoto' | null;
  failed: FailedImport | null;
  start(url: string): void;
  cancel(): void;
}

export function usePageImport(onDraft: (id: string) => void): PageImporter {
  const dispatch = useAppDispatch();
  const notify = useNotify();
  const task = useCancellable();
  const [hasPage, setHasPage] = useState(false);
  const [failed, setFailed] = useState<FailedImport | null>(null);
  return {
    stage: task.isRunning ? (hasPage ? 'fetchingPhoto' : 'fetchingPage') : null,
    failed,
    cancel: task.cancel,
    start(url) {
      setFailed(null);
      setHasPage(false);
      task.start(
        async signal => {
          const result = await dispatch(importPage(url, { signal, onPhotoStage: () => setHasPage(true) }));
          if (signal.aborted) return;
          if (result.failure) setFailed({ ...result, url });
          else onDraft(result.draftId);
        },
        error => notify(writeFailureText(error)),
      );
    },
  };
}

/** The recipe or draft that was imported from this page, if any. */
export function useRecipeFromPage(url: string | null): RecipeSummary | undefined {
  return useAppSelector(state => (url ? selectRecipesByPage(state).get(pageKey(url)) : undefined));
}
