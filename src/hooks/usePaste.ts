import { importPaste } from '@/store/importing/importText';
import { type Paste, pasteChanged } from '@/store/importing/paste';
import { useWrite } from './useNotify';
import { useAppDispatch, useAppSelector } from './useStore';

export function usePaste(): Paste & {
  change(paste: Partial<Paste>): void;
  toDraft(): Promise<string | undefined>;
} {
  const dispatch = useAppDispatch();
  const write = useWrite();
  return {
    ...useAppSelector(state => state.paste),
    change: paste => dispatch(pasteChanged(paste)),
    toDraft: () => write(importPaste()),
  };
}
