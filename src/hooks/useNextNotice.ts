import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { noticeDismissed } from '@/store/notices';
import { useAppDispatch, useAppSelector } from './useStore';

const SHORTEST_MS = 4000;
const READING_MS_PER_LETTER = 60;

/** The notice to show now. It goes by itself once there has been time to read it. */
export function useNextNotice(): { text: string; dismiss(): void } | undefined {
  const dispatch = useAppDispatch();
  const notice = useAppSelector(state => state.notices[0]);

  useEffect(() => {
    if (!notice) return;
    AccessibilityInfo.announceForAccessibility(notice.text);
    const timer = setTimeout(
      () => dispatch(noticeDismissed(notice.id)),
      SHORTEST_MS + notice.text.length * READING_MS_PER_LETTER,
    );
    return () => clearTimeout(timer);
  }, [dispatch, notice]);

  return notice && { text: notice.text, dismiss: () => dispatch(noticeDismissed(notice.id)) };
}
