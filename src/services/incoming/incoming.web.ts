import type { Incoming } from './incoming.types';

// In a browser everything arrives as an address, a share too: see `share_target` in the manifest.
export const incoming: Incoming = {
  launchUrl: () => null,
  isRoute: () => true,
  watch: () => () => undefined,
};
