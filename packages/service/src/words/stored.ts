import type { Db } from '../db/database.ts';
import { wordsIn } from './index.ts';

/** In the language that the account last reported. */
export async function wordsOfUser(db: Db, userId: string | null) {
  const row = await db.selectFrom('user_languages').select('language').where('userId', '=', userId).executeTakeFirst();
  return wordsIn(row?.language);
}

/** Names that a whole company reads are in its founder's language. */
export async function wordsOfCompany(db: Db, companyId: string) {
  const company = await db.selectFrom('companies').select('createdBy').where('id', '=', companyId).executeTakeFirst();
  return wordsOfUser(db, company?.createdBy ?? null);
}
