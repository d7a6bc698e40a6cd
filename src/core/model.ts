import type { ImportSource } from './importing/types';

export interface IngredientLine {
  id: string;
  recipeId: string;
  order: number;
  text: string;
  quantity: number | null;
  unit: string | null;
  item: string | null;
  parsed: boolean;
}

export interface StepLine {
  id: string;
  recipeId: string;
  order: number;
  text: string;
  durationSec: number | null;
}

/** All that a list row shows. It is the only part of a locked recipe that the app hands out. */
export interface RecipeSummary {
  id: string;
  title: string;
  sourceUrl: string | null;
  servings: number | null;
  prepMin: number | null;
  cookMin: number | null;
  /** A name in the photo store, never an absolute path. */
  photoPath: string | null;
  /** 0 is unrated. */
  rating: number;
  tagIds: string[];
  status: 'draft' | 'active';
  /** Stamps are always in `toISOString` form, so they compare as text. */
  createdAt: string;
  updatedAt: string;
  deleted: boolean;
  syncState: SyncState;
  /** On a conflicted copy, the recipe that it is a version of. */
  copyOf: string | null;
}

export interface Recipe extends RecipeSummary {
  notes: string;
  ingredients: IngredientLine[];
  steps: StepLine[];
  /** How many saves each device has made. Two versions crossed when neither count covers the other. */
  saves: Record<string, number>;
  /** What a draft was imported from, for Review. Dropped when the draft is saved. */
  source: ImportSource | null;
}

export type SyncState = 'local' | 'synced' | 'conflict';

export interface Tag {
  id: string;
  name: string;
  color: string;
  createdAt: string;
  updatedAt: string;
  deleted: boolean;
  syncState: SyncState;
}

export const LIMITS = {
  titleLength: 200,
  tagNameLength: 40,
  urlLength: 4000,
  lineLength: 20_000,
  linesPerList: 1000,
  notesLength: 200_000,
  servings: 10_000,
  minutes: 525_600,
  rating: 5,
  /** Base64 characters of one stored photo, so that every photo can sync. */
  photoBase64Length: 1_000_000,
} as const;

/** What an id from a file or another device may be. Ours are uuids. */
export const RECORD_ID = /^[A-Za-z\d][\w-]{0,63}$/;

/** A photo's name comes from other devices too, and must never be able to leave the photo folder. */
export const PHOTO_NAME = /^[\w-]{1,64}\.jpg$/;
