import { alerts } from './alerts/alerts';
import { createApi } from './api';
import { environment } from './environment';
import { newId } from './newId';
import { encodeJpeg } from './photos/encodeJpeg';
import { createPhotoStore } from './photos/photoStore';
import { preferences } from './preferences';
import { createDatabase } from './storage/database';
import type { Services } from './types';

export function createServices(): Services {
  const database = createDatabase('recipe-library');
  const api = createApi({ database, isOnline: environment.isOnline });
  return {
    ...environment,
    newId,
    database,
    photos: createPhotoStore(),
    encodeJpeg,
    preferences,
    api,
    alerts,
  };
}
