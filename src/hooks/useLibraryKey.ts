import { setStringAsync } from 'expo-clipboard';
import { useState } from 'react';
import { joinLibrary, readLibraryKey } from '@/store/sync/libraryKey';
import { t } from '@/translations';
import { useNotify } from './useNotify';
import { useAppDispatch } from './useStore';

interface LibraryKey {
  /** Null until it is asked for. */
  shown: string | null;
  show(): Promise<void>;
  hide(): void;
  copy(): Promise<void>;
}

export function useLibraryKey(): LibraryKey {
  const dispatch = useAppDispatch();
  const notify = useNotify();
  const [shown, setShown] = useState<string | null>(null);
  return {
    shown,
    show: () => dispatch(readLibraryKey()).then(setShown, () => notify(t('sync:failures.storage'))),
    hide: () => setShown(null),
    async copy() {
      const isCopied = await setStringAsync(shown ?? '').catch(() => false);
      notify(t(isCopied ? 'sync:keyCopied' : 'sync:keyNotCopied'));
    },
  };
}

/** The function resolves to what went wrong, or to null once the library is joined. */
export function useJoinLibrary(): (key: string) => Promise<string | null> {
  const dispatch = useAppDispatch();
  const notify = useNotify();
  return async key => {
    const failure = await dispatch(joinLibrary(key));
    if (!failure) notify(t('sync:joined'));
    return failure && t(`sync:failures.${failure}`);
  };
}
