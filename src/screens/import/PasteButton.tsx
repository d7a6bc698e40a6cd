import { getStringAsync } from 'expo-clipboard';
import type { ReactElement } from 'react';
import { PillButton } from '@/components/atomic/PillButton';
import { useNotify } from '@/hooks/useNotify';
import { t } from '@/translations';

export function PasteButton({ onPaste }: { onPaste(text: string): void }): ReactElement {
  const notify = useNotify();
  const paste = async (): Promise<void> => {
    const text = await getStringAsync().catch(() => '');
    if (text) onPaste(text);
    else notify(t('importing:clipboardEmpty'));
  };
  return <PillButton mode="outlined" icon="content-paste" label={t('importing:paste')} onPress={paste} />;
}
