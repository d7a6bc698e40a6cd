import { changeSetting } from '@/store/settings/thunks';
import { syncNow } from '@/store/sync/run';
import type { RootState } from '@/store/types';
import { useAppDispatch, useAppSelector } from './useStore';

type Sync = RootState['sync'] & {
  isOn: boolean;
  lastSyncAt: string | null;
  toggle(): void;
  run(): void;
};

export function useSync(): Sync {
  const dispatch = useAppDispatch();
  const status = useAppSelector(state => state.sync);
  const isOn = useAppSelector(state => state.settings.syncEnabled);
  const lastSyncAt = useAppSelector(state => state.settings.lastSyncAt);
  return {
    ...status,
    isOn,
    lastSyncAt,
    toggle: () => void dispatch(changeSetting('syncEnabled', !isOn)),
    run: () => void dispatch(syncNow()),
  };
}
