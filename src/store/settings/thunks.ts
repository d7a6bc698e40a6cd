import { t } from '@/translations';
import { noticePosted } from '../notices';
import type { AsyncThunk } from '../types';
import { type Settings, settingsChanged, settingsSchema } from './slice';

// One key a setting, so that two tabs never write over each other's.
const storageKey = (name: string): string => `settings.${name}`;

export function startSettings(): AsyncThunk {
  return async (dispatch, _getState, { preferences }) => {
    const loads = Object.entries(settingsSchema.shape).map(([name, schema]) => {
      const load = async (): Promise<void> => {
        const value = await preferences.read<unknown>(storageKey(name), schema);
        if (value !== undefined) dispatch(settingsChanged({ [name]: value }));
      };
      preferences.onOutsideChange(storageKey(name), () => void load());
      return load();
    });
    await Promise.all(loads);
  };
}

export function changeSetting<Name extends keyof Settings>(name: Name, value: Settings[Name]): AsyncThunk {
  return async (dispatch, _getState, { preferences }) => {
    dispatch(settingsChanged({ [name]: value }));
    await preferences
      .write(storageKey(name), value)
      .catch(() => dispatch(noticePosted(t('common:settingNotSaved'))));
  };
}
