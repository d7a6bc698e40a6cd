import type { Tag } from '@/core/model';
import { resolveTags } from '@/core/tags';
import { selectTagIndex } from '@/store/library/selectors';
import { useAppSelector } from './useStore';

export function useTagList(): Tag[] {
  return useAppSelector(selectTagIndex).list;
}

export function useTagsOf(tagIds: readonly string[]): Tag[] {
  return resolveTags(useAppSelector(selectTagIndex), tagIds);
}
