import { t } from '@/translations';

export function reasonOf(error: unknown): string {
  return error instanceof Error ? error.message || error.name : String(error);
}

/** Tells the cook why a write failed. */
export function writeFailureText(error: unknown): string {
  const name = error instanceof Error ? error.name : '';
  const isFull = /quota|disk is full|no space|ENOSPC/i.test(`${name} ${reasonOf(error)}`);
  return isFull ? t('common:storageFull') : t('common:notSaved', { reason: reasonOf(error) });
}
