import { addEventListener, clearInitialURL, getLinkingURL } from 'expo-linking';
import { getShareExtensionKey, parseShareIntent, ShareIntentModule } from 'expo-share-intent';
import { Platform } from 'react-native';
import type { Incoming } from './incoming.types';

/** The iOS share extension stores what was shared, and opens the app with this link. */
const SHARE_NOTICE = /^\w+:\/\/dataUrl=/;
const OPENED_FILE = /^(file|content):/;

export const incoming: Incoming = {
  // React Native's own call misses a link that comes just after a cold start, as Siri's do.
  launchUrl: getLinkingURL,
  isRoute: url => !SHARE_NOTICE.test(url) && !OPENED_FILE.test(url),
  watch(listener) {
    const shares = ShareIntentModule?.addListener('onChange', ({ value }) => {
      const { text } = parseShareIntent(value, {});
      void ShareIntentModule?.clearShareIntent(getShareExtensionKey());
      if (text) listener({ text });
    });
    const receive = (url: string): void => {
      // Android can reopen the app in the same process, and would then follow the link again.
      clearInitialURL();
      if (OPENED_FILE.test(url)) listener({ fileUri: url });
      if (SHARE_NOTICE.test(url)) void ShareIntentModule?.getShareIntent(url);
    };
    const links = addEventListener('url', ({ url }) => receive(url));

    receive(getLinkingURL() ?? '');
    // Android holds the share that started the app until asked, and announces later ones by itself.
    if (Platform.OS === 'android') void ShareIntentModule?.getShareIntent('');
    return () => {
      shares?.remove();
      links.remove();
    };
  },
};
