import { useEffect, useEffectEvent } from 'react';
import { findLink } from '@/core/links';
import { useAppNavigation, useRouteParams } from '@/hooks/useAppNavigation';
import { usePaste } from '@/hooks/usePaste';

/** Where a share sheet arrives. Apps differ in which of the three fields they give the link. */
export function SharedScreen(): null {
  const shared = useRouteParams<'Shared'>();
  const navigation = useAppNavigation();
  const paste = usePaste();

  const passOn = useEffectEvent(() => {
    // A parameter that a link repeats arrives as a list.
    const [url = '', text = '', title = ''] = [shared?.url, shared?.text, shared?.title].map(field =>
      String(field ?? ''),
    );
    const link = findLink(url) ?? findLink(text) ?? findLink(title);
    if (link) return navigation.replace('WebImport', { url: link });
    const words = (text.startsWith(title) ? text : `${title}\n${text}`).trim();
    if (words) paste.change({ text: words, sourceUrl: null });
    navigation.replace('TextImport');
  });
  useEffect(() => passOn(), []);
  return null;
}
