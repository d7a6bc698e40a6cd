import { z } from 'zod';
import { PHASES } from '@/core/entitlement';
import type { AsyncThunk } from '../types';
import { entitlementChanged, type StoredEntitlement } from './slice';

export type Part = keyof StoredEntitlement;

const time = z.number().min(0).max(8e15);
const grant = z.object({ premiumActive: z.boolean(), expiresAt: z.iso.datetime().nullable() });

const SCHEMAS: { [Name in Part]: z.ZodType<StoredEntitlement[Name]> } = {
  trial: z.object({ installDate: time, mark: time, clock: time }),
  billing: grant,
  server: grant,
  acknowledged: z.enum(PHASES),
  lastCheckedAt: z.iso.datetime(),
};

export const PARTS = Object.keys(SCHEMAS) as Part[];

// One key a part, so that neither a second tab nor one damaged value costs another part.
export const storageKey = (part: Part): string => `entitlement.${part}`;

export function loadPart(part: Part): AsyncThunk {
  return async (dispatch, _getState, { preferences }) => {
    const value = await preferences.read<unknown>(storageKey(part), SCHEMAS[part]);
    if (value !== undefined) dispatch(entitlementChanged({ [part]: value }));
  };
}

/** Takes effect at once. A full disk is no reason to stop: the server and the billing service still know. */
export function keepParts(parts: Partial<StoredEntitlement>): AsyncThunk {
  return async (dispatch, _getState, { preferences }) => {
    dispatch(entitlementChanged(parts));
    const changed = PARTS.filter(part => part in parts);
    await Promise.allSettled(changed.map(part => preferences.write(storageKey(part), parts[part])));
  };
}

/** The notice of expiry stays on screen, but does not come back after a restart. */
export function noteEndShown(): AsyncThunk {
  return (_dispatch, _getState, { preferences }) =>
    preferences.write(storageKey('acknowledged'), 'ended').catch(() => undefined);
}
