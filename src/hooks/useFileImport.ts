import { useState } from 'react';
import { RecipeFileError } from '@/core/recipeFile/format';
import { type ByteSource, readRecipeFile } from '@/core/recipeFile/read';
import { writeFailureText } from '@/store/failureText';
import { selectSummary } from '@/store/library/selectors';
import { describeFault } from '@/store/recipeFile/faultText';
import { importFile } from '@/store/recipeFile/importFile';
import { t } from '@/translations';
import { type ChosenFile, type FileProblem, type FileReading, useChosenFile } from './useChosenFile';
import { useNotify } from './useNotify';
import { useAppDispatch, useAppSelector } from './useStore';

export interface PreviewRow {
  id: string | null;
  title: string;
}

interface Preview {
  file: ByteSource;
  rows: PreviewRow[];
}

// Only titles are kept, and the import reads the file again: its photos may not fit in memory.
async function preview(file: ByteSource): Promise<FileReading<Preview>> {
  const rows: PreviewRow[] = [];
  try {
    await readRecipeFile(file, entries => rows.push(...entries.map(({ id, title }) => ({ id, title }))));
  } catch (error) {
    if (error instanceof RecipeFileError) return { problem: describeFault(error.fault) };
    throw error;
  }
  return rows.length > 0 ? { content: { file, rows } } : { problem: { title: t('sharing:emptyFile') } };
}

interface FileImport {
  chosen: ChosenFile<Preview>;
  isImporting: boolean;
  failure: FileProblem | undefined;
  /** Resolves to whether the recipes were added. */
  run(): Promise<boolean>;
}

export function useFileImport(uri: string | undefined): FileImport {
  const dispatch = useAppDispatch();
  const notify = useNotify();
  const chosen = useChosenFile(preview, uri);
  const [isImporting, setIsImporting] = useState(false);
  const [failed, setFailed] = useState<{ file: ByteSource; problem: FileProblem }>();
  const file = chosen.content?.file;
  return {
    chosen,
    isImporting,
    failure: failed?.file === file ? failed?.problem : undefined,
    async run() {
      if (!file) return false;
      setIsImporting(true);
      setFailed(undefined);
      const count = await dispatch(importFile(file)).catch((error: unknown) => {
        const problem =
          error instanceof RecipeFileError
            ? describeFault(error.fault)
            : { title: t('sharing:nothingImported'), body: writeFailureText(error) };
        setFailed({ file, problem });
        return 0;
      });
      setIsImporting(false);
      if (count > 0) notify(t('sharing:imported', { count }));
      return count > 0;
    },
  };
}

export function useIsInLibrary(id: string | null): boolean {
  return useAppSelector(state => id !== null && selectSummary(state, id)?.deleted === false);
}
