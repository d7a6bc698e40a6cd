import { useEffect, useState } from 'react';
import { readOneThroughGate, type ReadResult } from '@/store/library/read';
import { selectIsLocked, selectSummary } from '@/store/library/selectors';
import { useAppDispatch, useAppSelector } from './useStore';

/** A recipe to cook from, read again after each change. Once open, it stays readable even if it locks. */
export function useOpenRecipe(id: string): { result: ReadResult | undefined; isLocked: boolean } {
  const dispatch = useAppDispatch();
  const summary = useAppSelector(state => selectSummary(state, id));
  const isLocked = useAppSelector(state => selectIsLocked(state, id));
  const [result, setResult] = useState<ReadResult>();

  useEffect(() => {
    let isWanted = true;
    void dispatch(readOneThroughGate(id, 'use'))
      .catch((): ReadResult => ({ refusal: 'damaged' }))
      .then(read => {
        if (isWanted) setResult(held => (read.refusal === 'locked' && held?.recipe?.id === id ? held : read));
      });
    return () => {
      isWanted = false;
    };
  }, [dispatch, id, summary, isLocked]);

  return { result, isLocked };
}
