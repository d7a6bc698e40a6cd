import { toByteArray } from 'base64-js';
import type { View } from 'react-native';
import { fileNameFor } from '@/core/sharing/fileName';
import { sheetAsHtml } from '@/core/sharing/printout';
import { type Sheet, sheetAsText } from '@/core/sharing/sheet';
import { files } from '@/services/files/files';
import { outlets } from '@/services/sharing/outlets';
import type { Delivery } from '@/services/sharing/outlets.types';
import { selectIsLocked, selectSummary } from '@/store/library/selectors';
import { readSheet } from '@/store/sharing/readSheet';
import { t } from '@/translations';
import { useNotify } from './useNotify';
import { useAppDispatch, useAppSelector } from './useStore';

async function capture(card: View): Promise<Uint8Array> {
  const { captureRef } = await import('react-native-view-shot');
  // iOS cannot draw a view that is off screen or very tall in any other way.
  return toByteArray(
    await captureRef(card, { format: 'jpg', quality: 0.9, result: 'base64', useRenderInContext: true }),
  );
}

interface RecipeSharing extends Record<'message' | 'email' | 'print' | 'link', () => Promise<void>> {
  hasLink: boolean;
  read(): Promise<Sheet>;
  image(title: string, card: View): Promise<void>;
}

/** The ways to share one recipe. Each asks the gate afresh, and rejects with the reason when it fails. */
export function useRecipeSharing(id: string): RecipeSharing {
  const dispatch = useAppDispatch();
  const notify = useNotify();
  const read = (): Promise<Sheet> => dispatch(readSheet(id));
  const sendBy =
    (send: (sheet: Sheet) => Promise<Delivery>, whenCopied: string) => async (): Promise<void> => {
      const delivery = await send(await read());
      if (delivery === 'notCopied') throw new Error(t('sharing:notCopied'));
      if (delivery === 'copied') notify(whenCopied);
    };
  return {
    hasLink: useAppSelector(state => !!selectSummary(state, id)?.sourceUrl),
    read,
    message: sendBy(sheet => outlets.sendText(sheet.title, sheetAsText(sheet)), t('sharing:recipeCopied')),
    email: sendBy(sheet => outlets.sendMail(sheet.title, sheetAsText(sheet)), t('sharing:recipeCopied')),
    link: sendBy(sheet => outlets.sendText(sheet.title, sheet.sourceUrl ?? ''), t('sharing:linkCopied')),
    print: async () => outlets.print(sheetAsHtml(await read())),
    async image(title, card) {
      const bytes = await capture(card);
      const file = files.create(fileNameFor(title, '.jpg'), 'image/jpeg');
      file.append(bytes);
      if ((await file.handOver('share')) === 'downloaded') notify(t('sharing:imageDownloaded'));
    },
  };
}

export function useLockedAmong(ids: readonly string[]): number {
  return useAppSelector(state => ids.filter(id => selectIsLocked(state, id)).length);
}
