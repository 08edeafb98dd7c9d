import { onTestFinished } from 'vitest';
import { sendDue, startErp } from './erp.ts';
import { crew } from './records.ts';

/** A crew whose company sends to an ERP of its own, until the test ends. */
export async function erpCrew(server, answer?) {
  const team = await crew(server);
  const { companyId } = team;
  const api = team.owner.api.erp;
  const erp = await startErp(answer);
  const connect = (more = {}) => api.connect({ companyId, kind: 'webhook', url: erp.url, ...more });
  const { secret } = await connect();
  onTestFinished(() => api.disconnect({ companyId }).finally(erp.close));
  // A jump of the clock would end the claim of a request under way, and the record would come twice.
  const punch = (...given) => team.ana.punch(...given).finally(() => sendDue(server, companyId));
  const work = async (from, to) => [await punch('in', from), await punch('out', to)];
  return {
    ...team,
    ana: { ...team.ana, punch, work },
    api,
    erp,
    secret,
    connect,
    /** What has arrived since the last call, once nothing more is due. */
    async received(signedWith = secret) {
      await sendDue(server, companyId);
      return erp.take(signedWith);
    },
    log: async (state?) => (await api.log({ companyId, state })).entries,
    overview: async () => (await api.get({ companyId })).connection,
  };
}

export const inBrief = (records) =>
  records.map(({ type, kind, state, workedMin }) => (type === 'day' ? `day ${workedMin}` : `${kind} ${state}`));
