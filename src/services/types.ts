import type { Alerts } from './alerts/alerts.types';
import type { Api } from './api/types';
import type { Environment } from './environment';
import type { EncodeJpeg, PhotoStore } from './photos/photoStore.types';
import type { Preferences } from './preferences';
import type { Database } from './storage/database.types';

/** What thunks reach the device through. */
export interface Services extends Environment {
  newId(): string;
  database: Database;
  photos: PhotoStore;
  encodeJpeg: EncodeJpeg;
  preferences: Preferences;
  api: Api;
  alerts: Alerts;
}
