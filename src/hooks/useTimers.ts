import { useEffect, useState } from 'react';
import { endTime, secondsLeft, type Timer, type TimerRequest } from '@/core/timers';
import { answerExactAlarmOffer } from '@/store/timers/alerts';
import { selectTimers } from '@/store/timers/slice';
import { beginTimer, pauseTimer, removeTimer, resumeTimer } from '@/store/timers/thunks';
import { useAppDispatch, useAppSelector } from './useStore';

export function useTimers(): Timer[] {
  return useAppSelector(selectTimers);
}

export function useBeginTimer(): (request: TimerRequest) => void {
  const dispatch = useAppDispatch();
  return request => void dispatch(beginTimer(request));
}

export function useTimerControls(id: string): Record<'pause' | 'resume' | 'remove', () => void> {
  const dispatch = useAppDispatch();
  return {
    pause: () => void dispatch(pauseTimer(id)),
    resume: () => void dispatch(resumeTimer(id)),
    remove: () => void dispatch(removeTimer(id)),
  };
}

/** Follows the clock, and renders again just as the second changes. */
export function useSecondsLeft(timer: Timer): number {
  const [shown, setShown] = useState(() => secondsLeft(timer, Date.now()));
  useEffect(() => {
    let timeout: ReturnType<typeof setTimeout>;
    const follow = (): void => {
      const left = secondsLeft(timer, Date.now());
      setShown(left);
      if (timer.state === 'running' && left > 0) {
        timeout = setTimeout(follow, (endTime(timer) - Date.now()) % 1000 || 1000);
      }
    };
    follow();
    return () => clearTimeout(timeout);
  }, [timer]);
  return shown;
}

export function useExactAlarms(): { isNeeded: boolean; isNew: boolean; answer(isAccepted: boolean): void } {
  const dispatch = useAppDispatch();
  const offer = useAppSelector(state => state.timers.exactAlarms);
  return {
    isNeeded: offer !== 'not needed',
    isNew: offer === 'to offer',
    answer: isAccepted => void dispatch(answerExactAlarmOffer(isAccepted)),
  };
}
