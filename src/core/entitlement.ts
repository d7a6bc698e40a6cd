import { DAY_MS, type Trial, TRIAL_MS } from './entitlementTrial';

const WARNING_DAYS = 7;

/** What the billing service or the server last said. */
export interface Grant {
  premiumActive: boolean;
  /** Null for a grant without an end. */
  expiresAt: string | null;
}

export const NO_GRANT: Grant = { premiumActive: false, expiresAt: null };

/** The three sources of premium. They are kept apart, so that none erases another. */
export interface EntitlementSources {
  trial: Trial;
  billing: Grant;
  server: Grant;
}

export const PHASES = ['premium', 'endingSoon', 'ended'] as const;
export type Phase = (typeof PHASES)[number];

export interface Standing {
  phase: Phase;
  /** The source that lasts, or lasted, the longest. */
  source: 'trial' | 'subscription';
  /** Infinity when premium has no end. */
  endsAt: number;
  /** A day that has begun counts as a whole one. */
  daysLeft: number;
}

function endOf({ premiumActive, expiresAt }: Grant, mark: number): number {
  if (expiresAt === null) return premiumActive ? Infinity : -Infinity;
  return premiumActive ? Date.parse(expiresAt) : Math.min(Date.parse(expiresAt), mark);
}

export function isRunning(grant: Grant, mark: number): boolean {
  return endOf(grant, mark) > mark;
}

export function judgeStanding({ trial, billing, server }: EntitlementSources): Standing {
  const trialEnd = trial.installDate + TRIAL_MS;
  const endsAt = Math.max(trialEnd, endOf(billing, trial.mark), endOf(server, trial.mark));
  const daysLeft = Math.max(0, Math.ceil((endsAt - trial.mark) / DAY_MS));
  return {
    phase: daysLeft > WARNING_DAYS ? 'premium' : daysLeft > 0 ? 'endingSoon' : 'ended',
    source: endsAt === trialEnd ? 'trial' : 'subscription',
    endsAt,
    daysLeft,
  };
}
