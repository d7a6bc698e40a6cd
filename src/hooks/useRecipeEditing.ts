import { useEffect, useRef, useState } from 'react';
import type { Recipe } from '@/core/model';
import type { RecipeContent } from '@/core/recipes';
import { discardDraft, reviseDraft } from '@/store/library/drafts';
import { releasePhotos, storePhoto } from '@/store/library/photos';
import { readOneThroughGate, type ReadResult } from '@/store/library/read';
import { saveEdit, type SaveOutcome } from '@/store/library/write';
import { useWrite } from './useNotify';
import { useAppDispatch } from './useStore';

/** Read once: an open editor keeps what it was given, whatever locks or syncs meanwhile. */
export function useRecipeToEdit(id: string): ReadResult | undefined {
  const dispatch = useAppDispatch();
  const [read, setRead] = useState<{ id: string; result: ReadResult }>();
  useEffect(() => {
    void dispatch(readOneThroughGate(id, 'edit'))
      .catch((): ReadResult => ({ refusal: 'damaged' }))
      .then(result => setRead({ id, result }));
  }, [dispatch, id]);
  return read?.id === id ? read.result : undefined;
}

interface RecipeEditing {
  /** Rejects when the write fails. */
  save(content: RecipeContent): Promise<SaveOutcome>;
  /** Stores a draft's work in progress, and resolves to whether that worked. */
  keep(content: RecipeContent): Promise<boolean>;
  discard(): Promise<unknown>;
  addPhoto(uri: string): Promise<string | undefined>;
}

export function useRecipeEditing(opened: Recipe | null): RecipeEditing {
  const dispatch = useAppDispatch();
  const write = useWrite();
  const id = opened?.id ?? '';

  // Photos that were tried and not kept go when the editor closes. A draft's scans stay with the draft.
  const firstPhoto =
    opened?.photoPath && !opened.source?.images.includes(opened.photoPath) ? [opened.photoPath] : [];
  const triedPhotos = useRef(firstPhoto);
  useEffect(() => {
    const photos = triedPhotos.current;
    return () => void dispatch(releasePhotos(photos));
  }, [dispatch]);

  return {
    save: content => dispatch(saveEdit(opened, content)),
    keep: async content => (await write(run => run(reviseDraft(id, content)).then(() => true))) ?? false,
    discard: () => write(discardDraft(id)),
    async addPhoto(uri) {
      // As a scan, in case it is a page that has to stay readable.
      const name = await write(storePhoto(uri, 'scan'));
      if (name) triedPhotos.current.push(name);
      return name;
    },
  };
}
