import type { Tag } from './model';

export const TAG_COLORS = {
  red: '#C62F2F',
  orange: '#D9661F',
  amber: '#C99700',
  lime: '#7A9A1E',
  green: '#2E8B4F',
  teal: '#13867F',
  sky: '#2389C4',
  blue: '#3557C2',
  purple: '#7C47B8',
  pink: '#C93D86',
  brown: '#86583A',
  grey: '#687078',
} as const;

export interface TagIndex {
  /** One tag for each name, in name order. */
  list: Tag[];
  /** Every live id. Tags that two devices created under one name lead to the earliest of them. */
  byId: Map<string, Tag>;
}

export function tidyTagName(name: string): string {
  return name.normalize('NFC').replace(/\s+/g, ' ').trim();
}

/** Two names are one tag when their keys are equal. */
export function tagKey(name: string): string {
  return tidyTagName(name).toLowerCase();
}

export function indexTags(tags: Iterable<Tag>): TagIndex {
  const oldestFirst = [...tags]
    .filter(tag => !tag.deleted)
    .sort((a, b) => (a.createdAt + a.id < b.createdAt + b.id ? -1 : 1));
  const byName = new Map<string, Tag>();
  const byId = new Map<string, Tag>();
  for (const tag of oldestFirst) {
    const earliest = byName.get(tagKey(tag.name)) ?? tag;
    byName.set(tagKey(tag.name), earliest);
    byId.set(tag.id, earliest);
  }
  return { list: [...byName.values()].sort((a, b) => a.name.localeCompare(b.name)), byId };
}

/** Ids are resolved on read, so renaming or deleting a tag never has to touch a recipe. */
export function resolveTags(index: TagIndex, tagIds: readonly string[]): Tag[] {
  return [...new Set(tagIds.flatMap(id => index.byId.get(id) ?? []))];
}

/** The colour that the fewest tags have, so that new tags look different. */
export function leastUsedColor(tags: readonly Tag[]): string {
  const uses = (color: string): number => tags.filter(tag => tag.color === color).length;
  return Object.values<string>(TAG_COLORS).reduce((best, color) => (uses(color) < uses(best) ? color : best));
}
