import { DEFAULT_RETENTION_YEARS } from '@timekeeping/contract';
import { localDate } from '@timekeeping/rules';
import { standingIn } from '../access/standing.ts';
import { countRequest } from '../accounts/attempts.ts';
import { audit } from '../audit/audit.ts';
import { selectMembers } from '../members/member.ts';
import { DONE, signedIn } from '../procedure.ts';
import { write } from '../write.ts';
import { outcome, ownRequests, request, withdraw } from './asking.ts';
import { decide, eraseFormer } from './deciding.ts';
import { isErased, selectRequests, withPurgeTime } from './requests.ts';

/** In 15 minutes. Each holds one of the few threads that everyone's exports and long reads share. */
const MAX_DOWNLOADS = 10;

const DEFAULT_SETTINGS = { retentionYears: DEFAULT_RETENTION_YEARS, coordinateDays: null };

export const privacy = {
  ownRequests,
  request,
  withdraw,
  outcome,
  decide,
  eraseFormer,

  download: signedIn.privacy.download.handler(async ({ context: { service, viewer } }) => {
    await write(service, (tx) => countRequest(tx, { [`download by ${viewer.userId}`]: MAX_DOWNLOADS }));
    const now = service.now();
    const json = await service.runTask('readOwnData', { userId: viewer.userId, now });
    return new File([json], `my-data_${localDate(now, 'UTC')}.json`, { type: 'application/json' });
  }),

  overview: signedIn.privacy.overview.handler(async ({ input: { companyId }, context: { db, viewer } }) => {
    const { personId } = standingIn(viewer, companyId, 'admin');
    const settings = await db
      .selectFrom('privacy_settings')
      .selectAll()
      .where('companyId', '=', companyId)
      .executeTakeFirst();
    const requests = await selectRequests(db)
      .innerJoin('people', 'people.id', 'r.personId')
      .leftJoin('people as decider', 'decider.id', 'r.decidedBy')
      .select(['people.name', 'people.email', 'decider.name as decidedByName'])
      .where('r.companyId', '=', companyId)
      .where('r.status', '!=', 'withdrawn')
      .execute();

    const members = await selectMembers(db)
      .where('memberships.companyId', '=', companyId)
      .orderBy('people.searchKey')
      .execute();
    const former = new Map(members.map((member) => [member.personId, member]));
    for (const member of members) if (member.status !== 'removed') former.delete(member.personId);
    for (const erased of requests.filter(isErased)) former.delete(erased.personId);

    return {
      settings: settings ?? DEFAULT_SETTINGS,
      requests: requests.map((row) => ({
        ...withPurgeTime(row),
        own: row.personId === personId,
        purged: row.purgedAt !== null,
      })),
      formerMembers: [...former.values()],
    };
  }),

  setSettings: signedIn.privacy.setSettings.handler(({ input, context: { service, viewer } }) => {
    const { companyId, ...settings } = input;
    const by = standingIn(viewer, companyId, 'admin');
    return write(service, async (tx) => {
      const columns = { ...settings, coordinatesDueAt: settings.coordinateDays === null ? null : tx.now };
      await tx.db
        .insertInto('privacy_settings')
        .values({ companyId, ...columns })
        .onConflict((conflict) => conflict.column('companyId').doUpdateSet(columns))
        .execute();
      await audit(tx, { by, action: 'retention.changed', subjectId: companyId, data: settings });
      tx.emit({ type: 'work', job: 'oldCoordinates' });
      return DONE;
    });
  }),
};
