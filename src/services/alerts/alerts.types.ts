export interface TimerAlert {
  id: string;
  title: string;
  body: string;
}

/** Phones hand an alert to the system ahead of time. Browsers cannot, so there the page rings at zero. */
export interface Alerts {
  /** Asks for permission, so it is called straight from a tap. False when no notification can be shown. */
  prepare(): Promise<boolean>;
  /** Replaces an earlier alert with the same id. */
  schedule(alert: TimerAlert, time: number): Promise<void>;
  cancel(id: string): Promise<void>;
  /** Called once, when the running app finds a timer at zero. */
  ring(alert: TimerAlert): Promise<void>;
  /** Null where alarms are on time without the user's consent. Resolves when the user comes back. */
  openExactAlarmSettings: (() => Promise<void>) | null;
}
