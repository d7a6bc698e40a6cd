import type { Tag } from '@/core/model';
import { nextStamp } from '@/core/stamps';
import { indexTags, tagKey, tidyTagName } from '@/core/tags';
import { readAllTags } from '@/services/storage/records';
import type { AsyncThunk } from '../types';
import { commit } from './commit';

export function newTag(id: string, name: string, color: string, now: number): Tag {
  const stamp = nextStamp(now, null);
  return {
    id,
    name: tidyTagName(name),
    color,
    createdAt: stamp,
    updatedAt: stamp,
    deleted: false,
    syncState: 'local',
  };
}

/** Returns the tag's id: that of the existing tag when the name is taken. */
export function createTag(name: string, color: string): AsyncThunk<string> {
  return (dispatch, _getState, { newId, now }) =>
    dispatch(
      commit(async writer => {
        const { list } = indexTags(await readAllTags(writer.transaction));
        const existing = list.find(tag => tagKey(tag.name) === tagKey(name));
        if (existing) return existing.id;
        const tag = newTag(newId(), name, color, now());
        writer.putTag(tag);
        return tag.id;
      }),
    );
}

/** Renames, recolours or deletes a tag, along with any that merged into it by name. */
export function changeTag(id: string, change: Partial<Pick<Tag, 'name' | 'color' | 'deleted'>>): AsyncThunk {
  return (dispatch, _getState, { now }) =>
    dispatch(
      commit(async writer => {
        const tags = await readAllTags(writer.transaction);
        const { byId } = indexTags(tags);
        const shown = byId.get(id);
        for (const tag of tags.filter(candidate => shown && byId.get(candidate.id) === shown)) {
          const name = tidyTagName(change.name ?? tag.name);
          writer.putTag({
            ...tag,
            ...change,
            name,
            updatedAt: nextStamp(now(), tag.updatedAt),
            syncState: 'local',
          });
        }
      }),
    );
}
