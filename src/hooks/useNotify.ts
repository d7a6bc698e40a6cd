import { writeFailureText } from '@/store/failureText';
import { noticePosted } from '@/store/notices';
import type { AsyncThunk } from '@/store/types';
import { useAppDispatch } from './useStore';

export function useNotify(): (text: string) => void {
  const dispatch = useAppDispatch();
  return text => void dispatch(noticePosted(text));
}

/** Runs a thunk that writes. When the write fails, a notice says why and the result is undefined. */
export function useWrite(): <T>(thunk: AsyncThunk<T>) => Promise<T | undefined> {
  const dispatch = useAppDispatch();
  return thunk =>
    dispatch(thunk).catch((error: unknown) => void dispatch(noticePosted(writeFailureText(error))));
}
