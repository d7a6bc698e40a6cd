import type { ReactElement } from 'react';
import { Callout } from '@/components/molecules/Callout';
import type { Recipe } from '@/core/model';
import { t } from '@/translations';

/** What the cook should know about a draft before going through it. */
export function DraftAdvice({ draft }: { draft: Recipe }): ReactElement | null {
  const { source, ingredients, steps } = draft;
  if (draft.copyOf) {
    return (
      <Callout icon="content-copy" title={t('editor:conflictedCopy')} body={t('editor:conflictedCopyBody')} />
    );
  }
  if (source?.kind === 'image' && (ingredients.length === 0 || steps.length === 0)) {
    return (
      <Callout
        icon="image-search-outline"
        title={t('editor:nothingRead')}
        body={t('editor:nothingReadBody')}
      />
    );
  }
  const count = [...ingredients, ...steps].filter(line => source?.doubts[line.id]).length;
  return count > 0 ? (
    <Callout icon="eye-outline" title={t('editor:doubts', { count })} body={t('editor:doubtsBody')} />
  ) : null;
}
