import { z } from 'zod';
import { parseLibraryKey } from '@/core/sync/secrets';
import { t } from '@/translations';

export const joinFormSchema = z.object({
  key: z
    .string()
    .transform(parseLibraryKey)
    .pipe(z.string(t('sync:notAKey'))),
});
