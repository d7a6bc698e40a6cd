import { t } from '.';

export function formatMinutes(total: number): string {
  const [hours, minutes] = [Math.floor(total / 60), total % 60];
  if (hours === 0) return t('common:minutes', { minutes });
  return minutes === 0 ? t('common:hours', { hours }) : t('common:hoursAndMinutes', { hours, minutes });
}
