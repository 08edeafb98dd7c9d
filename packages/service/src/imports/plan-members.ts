import type { Db } from '../db/database.ts';
import type { Draft, NewMember } from './draft.ts';
import type { AtLine } from './reader.ts';
import type { ImportRow } from './tables.ts';

const differ = (one: string | null, other: string | null) => one !== null && other !== null && one !== other;

/** An import adds people. It never changes, moves or brings back someone whom the company knows. */
export async function planMembers(db: Db, draft: Draft, job: ImportRow, rows: AtLine<NewMember>[]) {
  const people = await db
    .selectFrom('people')
    .leftJoin('memberships as m', (join) =>
      join.onRef('m.personId', '=', 'people.id').on('m.branchId', '=', job.branchId),
    )
    .select(['people.name', 'people.email', 'people.employeeNumber', 'm.status'])
    .where('people.companyId', '=', job.companyId)
    .execute();
  const byEmail = new Map(people.map((person) => [person.email, person]));
  const byNumber = new Map(people.map((person) => [person.employeeNumber, person]));

  for (const row of rows) {
    const { name, email, employeeNumber } = row;
    const holder = employeeNumber === null ? undefined : byNumber.get(employeeNumber);
    const person = (email === null ? undefined : byEmail.get(email)) ?? holder;
    if (!person) {
      draft.addMember({ name, email, employeeNumber });
      draft.show(name, [row], () => ({ email: email ?? '', employeeNumber: employeeNumber ?? '' }));
    } else if (holder && (holder !== person || differ(holder.email, email) || (!email && holder.name !== name))) {
      draft.refuse([row], `The employee number ${employeeNumber} belongs to ${holder.name}.`);
    } else if (differ(person.employeeNumber, employeeNumber)) {
      draft.refuse([row], `${person.name} already has the employee number ${person.employeeNumber}.`);
    } else if (person.status === null) {
      draft.refuse([row], `${person.name} is at another branch. Add or move them under Members.`);
    } else if (person.status === 'removed') {
      draft.refuse([row], `${person.name} has been removed. Bring them back under Members.`);
    } else {
      draft.known();
    }
  }
}
