import type { Tag } from '@/core/model';
import type { TagForm } from '@/schemas/tagForm';
import { selectTagUses } from '@/store/library/selectors';
import { changeTag, createTag } from '@/store/library/tags';
import { useWrite } from './useNotify';
import { useAppDispatch, useAppSelector } from './useStore';

interface TagEditing {
  /** Resolves to the tag's id, and rejects when the write fails. */
  save(existing: Tag | undefined, form: TagForm): Promise<string>;
  remove(tag: Tag): void;
}

export function useTagEditing(): TagEditing {
  const dispatch = useAppDispatch();
  const write = useWrite();
  return {
    save: (existing, form) =>
      existing
        ? dispatch(changeTag(existing.id, form)).then(() => existing.id)
        : dispatch(createTag(form.name, form.color)),
    remove: tag => void write(changeTag(tag.id, { deleted: true })),
  };
}

export function useTagUses(): ReadonlyMap<string, number> {
  return useAppSelector(selectTagUses);
}
