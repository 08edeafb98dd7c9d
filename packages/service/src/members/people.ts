import { foldForSearch } from '@timekeeping/contract';
import type { Tx } from '../write.ts';

interface Identity {
  name: string;
  email: string | null;
}

export const identityColumns = ({ name, email }: Identity) => ({
  name,
  email,
  searchKey: foldForSearch(`${name}\t${email ?? ''}`),
});

export async function addPerson(tx: Tx, companyId: string, person: Identity & { userId: string | null }) {
  const id = tx.newId();
  await tx.db
    .insertInto('people')
    .values({ id, companyId, userId: person.userId, ...identityColumns(person) })
    .execute();
  return id;
}

export async function setIdentity(tx: Tx, personId: string, identity: Identity) {
  await tx.db.updateTable('people').set(identityColumns(identity)).where('id', '=', personId).execute();
}
