import { splitSeconds } from '@/core/timers';
import { t } from '@/translations';
import { formatMinutes } from '@/translations/formats';

/** "25 min", "2 h 10 min", "1 min 30 sec". */
export function formatLength(total: number): string {
  const { seconds } = splitSeconds(total);
  const minutes = total >= 60 && formatMinutes((total - seconds) / 60);
  return [minutes, seconds > 0 && t('timers:seconds', { seconds })].filter(Boolean).join(' ');
}
