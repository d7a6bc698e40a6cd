import { createInstance } from 'i18next';
import { bookmarks } from './en/bookmarks';
import { common } from './en/common';
import { cooking } from './en/cooking';
import { editor } from './en/editor';
import { imageImport } from './en/imageImport';
import { importing } from './en/importing';
import { library } from './en/library';
import { premium } from './en/premium';
import { settings } from './en/settings';
import { sharing } from './en/sharing';
import { sync } from './en/sync';
import { tags } from './en/tags';
import { timers } from './en/timers';

const en = {
  bookmarks,
  common,
  cooking,
  editor,
  imageImport,
  importing,
  library,
  premium,
  settings,
  sharing,
  sync,
  tags,
  timers,
};

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: typeof en;
    defaultNS: (keyof typeof en)[];
  }
}

const i18n = createInstance();
// Messages are only ever rendered as text, so values need no HTML escaping.
void i18n.init({ lng: 'en', resources: { en }, initAsync: false, interpolation: { escapeValue: false } });

/** Looks up `area:key`. */
export const t = i18n.t;
