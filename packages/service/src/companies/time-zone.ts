import type { Db } from '../db/database.ts';

export const companyTimeZone = async (db: Db, companyId: string) =>
  (await db.selectFrom('companies').select('timeZone').where('id', '=', companyId).executeTakeFirstOrThrow()).timeZone;
