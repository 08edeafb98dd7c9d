import { DEFAULT_PAYROLL_SETTINGS, type PayrollSettings } from '@timekeeping/contract';
import { standingIn } from '../access/standing.ts';
import { audit } from '../audit/audit.ts';
import { writeAsAdmin } from '../companies/parts.ts';
import { fromJson, toJson } from '../db/columns.ts';
import type { Db } from '../db/database.ts';
import { DONE, signedIn } from '../procedure.ts';

export async function payrollSettingsOf(db: Db, companyId: string): Promise<PayrollSettings> {
  const row = await db
    .selectFrom('payroll_settings')
    .select('settings')
    .where('companyId', '=', companyId)
    .executeTakeFirst();
  return row ? fromJson(row.settings) : DEFAULT_PAYROLL_SETTINGS;
}

export const settings = signedIn.exports.settings.handler(({ input, context: { db, viewer } }) =>
  payrollSettingsOf(db, standingIn(viewer, input.companyId, 'admin').companyId),
);

export const saveSettings = signedIn.exports.saveSettings.handler(({ input: { companyId, ...data }, context }) =>
  writeAsAdmin(context, companyId, async (tx, by) => {
    const saved = { settings: toJson(data) };
    await tx.db
      .insertInto('payroll_settings')
      .values({ companyId, ...saved })
      .onConflict((conflict) => conflict.column('companyId').doUpdateSet(saved))
      .execute();
    await audit(tx, { by, action: 'payroll_settings.changed', subjectId: companyId, data });
    return DONE;
  }),
);
