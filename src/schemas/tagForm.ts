import { z } from 'zod';
import { LIMITS, type Tag } from '@/core/model';
import { tagKey, tidyTagName } from '@/core/tags';
import { t } from '@/translations';

export type TagForm = Pick<Tag, 'name' | 'color'>;

export function tagFormSchema(otherTags: readonly Tag[]): z.ZodType<TagForm, TagForm> {
  return z.object({
    name: z
      .string()
      .overwrite(tidyTagName)
      .min(1, t('tags:nameMissing'))
      .max(LIMITS.tagNameLength, t('tags:nameTooLong', { most: LIMITS.tagNameLength }))
      .refine(name => otherTags.every(tag => tagKey(tag.name) !== tagKey(name)), t('tags:nameTaken')),
    color: z.string(),
  });
}
