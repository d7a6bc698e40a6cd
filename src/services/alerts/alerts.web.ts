import type { Alerts, TimerAlert } from './alerts.types';
import { chime, unlockChime } from './chime.web';

// Long enough for every other tab to learn that the timer is done.
const CLAIM_MS = 10_000;

/** Every open tab counts down, and the first to reach zero rings. */
function isFirstToRing(id: string): Promise<boolean> {
  if (!('locks' in navigator)) return Promise.resolve(true);
  return new Promise(resolve => {
    void navigator.locks.request(`timer-${id}`, { ifAvailable: true }, lock => {
      resolve(lock !== null);
      return new Promise(release => setTimeout(release, CLAIM_MS));
    });
  });
}

async function notify({ id, title, body }: TimerAlert): Promise<void> {
  if (!('Notification' in window) || Notification.permission !== 'granted') return;
  const options = { body, tag: id, requireInteraction: true };
  try {
    new Notification(title, options).onclick = () => window.focus();
  } catch {
    // Phone browsers notify through the service worker only.
    await (await navigator.serviceWorker.getRegistration())?.showNotification(title, options);
  }
}

export const alerts: Alerts = {
  async prepare() {
    unlockChime();
    return 'Notification' in window && (await Notification.requestPermission()) === 'granted';
  },
  schedule: async () => undefined,
  cancel: async () => undefined,
  async ring(alert) {
    if (!(await isFirstToRing(alert.id))) return;
    await notify(alert).finally(chime);
  },
  openExactAlarmSettings: null,
};
