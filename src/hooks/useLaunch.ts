import { useFonts } from 'expo-font';
import { useEffect, useState } from 'react';
import { reasonOf } from '@/store/failureText';
import { finishLaunch, launch } from '@/store/launch';
import { FONT_FILES } from '@/styles/fonts';
import { useAppDispatch } from './useStore';

interface Launch {
  isReady: boolean;
  failure: string | null;
  retry(): void;
}

export function useLaunch(): Launch {
  const dispatch = useAppDispatch();
  const [hasFonts, fontError] = useFonts(FONT_FILES);
  const [isOpen, setIsOpen] = useState(false);
  const [failure, setFailure] = useState<string | null>(null);
  const isReady = isOpen && (hasFonts || fontError !== null);

  useEffect(() => {
    if (failure !== null) return;
    dispatch(launch()).then(
      () => setIsOpen(true),
      (error: unknown) => setFailure(reasonOf(error)),
    );
  }, [dispatch, failure]);

  useEffect(() => {
    if (!isReady) return;
    const afterFirstPaint = setTimeout(() => dispatch(finishLaunch()), 50);
    return () => clearTimeout(afterFirstPaint);
  }, [dispatch, isReady]);

  return { isReady, failure, retry: () => setFailure(null) };
}
