import type { FastifyInstance } from 'fastify';
import { z } from 'zod';
import { TRIAL_MS } from '@/core/entitlementTrial';
import { stampSchema } from '@/core/sync/record';
import type { Database } from '../database/tables';

const querySchema = z.object({ installDate: stampSchema.optional() });

export async function keepEarlierInstallDate(
  database: Database,
  libraryId: string,
  date: string,
): Promise<void> {
  await database
    .updateTable('libraries')
    .set({ install_date: date })
    .where('id', '=', libraryId)
    .where('install_date', '>', date)
    .execute();
}

export function entitlementRoutes(app: FastifyInstance, database: Database, now: () => number): void {
  app.get('/entitlement', async request => {
    const { library } = request.install;
    const claimed = querySchema.parse(request.query).installDate;
    const isEarlier = claimed !== undefined && claimed < library.install_date;
    if (isEarlier) await keepEarlierInstallDate(database, library.id, claimed);
    const installDate = isEarlier ? claimed : library.install_date;
    return {
      installDate,
      trialEnd: new Date(Date.parse(installDate) + TRIAL_MS).toISOString(),
      premiumActive: library.premium_until !== null && Date.parse(library.premium_until) > now(),
      expiresAt: library.premium_until,
      serverTime: new Date(now()).toISOString(),
    };
  });
}
