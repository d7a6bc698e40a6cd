import { z } from 'zod';
import { endTime, type Timer } from '@/core/timers';
import type { TimerAlert } from '@/services/alerts/alerts.types';
import { t } from '@/translations';
import { noticePosted } from '../notices';
import type { AsyncThunk } from '../types';
import { exactAlarmsChanged, selectTimers } from './slice';

const OFFERED_KEY = 'timers.exactAlarmsOffered';

export function alertFor({ id, label }: Timer): TimerAlert {
  return { id, title: t('timers:alertTitle'), body: label };
}

/** Hands a running timer to the system, and says so if no notification will come. */
export function arrangeAlert(id: string): AsyncThunk {
  return async (dispatch, getState, { alerts, now }) => {
    const isAllowed = await alerts.prepare().catch(() => false);
    // The timer may have been paused or cancelled while the prompt was up.
    const timer = selectTimers(getState()).find(other => other.id === id && other.state === 'running');
    if (!timer || endTime(timer) <= now()) return;
    // Scheduled even so, in case the cook allows notifications before it is due.
    const isScheduled = await alerts.schedule(alertFor(timer), endTime(timer)).then(
      () => true,
      () => false,
    );
    if (!isAllowed || !isScheduled) dispatch(noticePosted(t('timers:noAlerts')));
  };
}

export function loadExactAlarmOffer(): AsyncThunk {
  return async (dispatch, _getState, { alerts, preferences }) => {
    if (!alerts.openExactAlarmSettings) return;
    dispatch(exactAlarmsChanged((await preferences.read(OFFERED_KEY, z.boolean())) ? 'offered' : 'to offer'));
  };
}

export function answerExactAlarmOffer(isAccepted: boolean): AsyncThunk {
  return async (dispatch, getState, { alerts, preferences }) => {
    dispatch(exactAlarmsChanged('offered'));
    // If this is lost, the offer is merely made again.
    await preferences.write(OFFERED_KEY, true).catch(() => undefined);
    if (!isAccepted) return;
    await alerts.openExactAlarmSettings?.().catch(() => dispatch(noticePosted(t('timers:noAlarmSettings'))));
    // An alarm keeps the exactness that it was set with.
    const running = selectTimers(getState()).filter(({ state }) => state === 'running');
    for (const { id } of running) await dispatch(arrangeAlert(id));
  };
}
