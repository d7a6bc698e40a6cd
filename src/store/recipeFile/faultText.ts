import { FILE_LIMITS, type FileFault } from '@/core/recipeFile/format';
import { t } from '@/translations';

export function describeFault(fault: FileFault): { title: string; body: string } {
  const limits = {
    gigabytes: FILE_LIMITS.bytes / 1e9,
    recipes: FILE_LIMITS.recipes.toLocaleString('en'),
    megabytes: FILE_LIMITS.partLength / 1e6,
  };
  return {
    title: t(fault.kind === 'tooLarge' ? 'sharing:fileTooLarge' : 'sharing:notARecipeFile'),
    body: t(`sharing:faults.${fault.kind}`, { position: 0, field: '', ...limits, ...fault }),
  };
}
