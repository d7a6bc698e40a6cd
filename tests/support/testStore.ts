import { EMPTY_CONTENT } from '@/core/recipes';
import { createStore } from '@/store/createStore';
import { loadSearchText, openLibrary } from '@/store/library/open';
import { saveEdit } from '@/store/library/write';
import { memoryDatabase, memoryPhotos, memoryPreferences } from './memoryServices';

let lastId = 0;
export const nextId = () => `00000000-0000-4000-8000-${String(++lastId).padStart(12, '0')}`;

/** Recipe content in which lines are plain strings. */
export function content({ ingredients = [], steps = [], ...fields }: Record<string, any> = {}) {
  const lines = texts => texts.map(text => ({ id: nextId(), text }));
  return { ...EMPTY_CONTENT, title: 'Soup', ...fields, ingredients: lines(ingredients), steps: lines(steps) };
}

/** The real store on in-memory services, with its library open. Set `clock.now` to move time. */
export async function openTestStore(overrides = {}) {
  const clock = { now: Date.parse('2027-01-01T10:00:00Z') };
  const services: any = {
    now: () => clock.now,
    newId: nextId,
    isOnline: async () => true,
    onReconnect: () => () => undefined,
    onForeground: () => () => undefined,
    database: memoryDatabase(),
    photos: memoryPhotos(),
    encodeJpeg: async uri => Buffer.from(uri).toString('base64'),
    preferences: memoryPreferences(),
    api: { getEntitlement: async () => null },
    alerts: {
      prepare: async () => true,
      schedule: async () => {},
      cancel: async () => {},
      ring: async () => {},
      openExactAlarmSettings: null,
    },
    ...overrides,
  };
  const store = createStore(services);
  await store.dispatch(openLibrary());
  await store.dispatch(loadSearchText());
  const add = async fields => (await store.dispatch(saveEdit(null, content(fields)))).id;
  return { store, dispatch: store.dispatch, getState: store.getState, services, clock, add };
}
