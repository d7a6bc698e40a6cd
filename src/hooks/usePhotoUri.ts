import { useEffect, useState } from 'react';
import type { PhotoLink } from '@/services/photos/photoStore.types';
import { linkPhoto } from '@/store/library/photos';
import { useAppDispatch } from './useStore';

// Several screens' worth, so that filtering or scrolling back shows a photo at once.
const KEPT_LINKS = 150;
const recentLinks = new Map<string, PhotoLink>();

function remember(name: string, link: PhotoLink): string {
  const kept = recentLinks.get(name) ?? link;
  if (kept !== link) link.release();
  recentLinks.delete(name);
  recentLinks.set(name, kept);
  for (const [oldName, oldLink] of recentLinks) {
    if (recentLinks.size <= KEPT_LINKS) break;
    recentLinks.delete(oldName);
    oldLink.release();
  }
  return kept.uri;
}

/** An address for a stored photo: undefined while it is looked up, null when there is none. */
export function usePhotoUri(name: string | null): string | null | undefined {
  const dispatch = useAppDispatch();
  const [found, setFound] = useState<{ name: string; uri: string | null }>();

  useEffect(() => {
    if (!name) return;
    const known = recentLinks.get(name);
    let isWanted = true;
    void (known ? Promise.resolve(known) : dispatch(linkPhoto(name))).then(link => {
      const uri = link && remember(name, link);
      if (isWanted) setFound({ name, uri });
    });
    return () => {
      isWanted = false;
      setFound(undefined);
    };
  }, [dispatch, name]);

  if (!name) return null;
  return found?.name === name ? found.uri : recentLinks.get(name)?.uri;
}
