import { useEffect, useState } from 'react';
import { linkPhoto } from '@/store/library/photos';
import { useAppDispatch } from './useStore';

/** An address for a stored photo: undefined while it is looked up, null when there is none. */
export function usePhotoUri(name: string | null): string | null | undefined {
  const dispatch = useAppDispatch();
  const [found, setFound] = useState<{ name: string; uri: string | null }>();

  useEffect(() => {
    if (!name) return;
    let isWanted = true;
    const linking = dispatch(linkPhoto(name));
    void linking.then(link => isWanted && setFound({ name, uri: link?.uri ?? null }));
    return () => {
      isWanted = false;
      setFound(undefined);
      void linking.then(link => link?.release());
    };
  }, [dispatch, name]);

  if (!name) return null;
  return found?.name === name ? found.uri : undefined;
}
