import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { PRIVATE_TARGETS, startErp } from './support/erp.ts';
import { erpCrew } from './support/erp-crew.ts';
import { foundCompany, refusal, useServer } from './support/index.ts';
import { at, MONDAY } from './support/records.ts';

describe('by default', () => {
  const server = useServer();

  it('refuses a loopback, plain or malformed address', async () => {
    const { owner, companyId } = await foundCompany(server);
    const erp = await startErp();
    onTestFinished(erp.close);
    const secure = erp.url.replace('http:', 'https:');
    const connect = (url) => refusal(owner.api.erp.connect({ companyId, kind: 'webhook', url }));
    expect(await connect(secure)).toBe('400 ERP_PRIVATE_ADDRESS');
    expect(await connect(erp.url)).toBe('400 ERP_NOT_HTTPS');
    for (const url of ['', 'erp', 'https://', 'file:///hours', secure.replace('//', '//me:secret@')]) {
      expect(await connect(url)).toBe('400 BAD_INPUT');
    }
    expect(await owner.api.erp.get({ companyId })).toEqual({ connection: null });
    expect(await refusal(owner.api.erp.test({ companyId }))).toBe('409 ERP_NOT_CONNECTED');
    expect(await refusal(owner.api.erp.resend({ companyId, from: MONDAY }))).toBe('409 ERP_NOT_CONNECTED');
  });

  it('makes no connection to an address that passed when it was saved and is private now', async () => {
    vi.spyOn(server.service.webhooks, 'refusalOf').mockResolvedValue(null);
    const { api, erp, companyId, connect } = await erpCrew(server);
    for (const url of [erp.url, erp.url.replace('http:', 'https:')]) {
      await connect({ url });
      expect(await api.test({ companyId })).toEqual({ accepted: false, httpStatus: null, failure: 'not_allowed' });
    }
    expect(erp.connections).toBe(0);
  });
});

describe('with private targets', () => {
  const server = useServer({ env: PRIVATE_TARGETS });

  it('stores the secret sealed, shows it once, and keeps or replaces it as asked', async () => {
    const { api, erp, companyId, secret, connect, overview } = await erpCrew(server);
    expect(secret).toMatch(/^whsec_/);
    const stored = await server.service.store.db.selectFrom('erp_connections').selectAll().execute();
    expect(JSON.stringify([stored, await overview()])).not.toContain(secret.slice(6));

    expect(await connect({ keepSecret: true })).toEqual({ secret: null });
    expect(await api.test({ companyId })).toEqual({ accepted: true, httpStatus: 204, failure: null });
    expect(erp.take(secret)).toMatchObject([{ type: 'test' }]);
    await connect();
    await api.test({ companyId });
    expect(() => erp.take(secret)).toThrow('No matching signature');
  });

  it('sends the backlog at once to a mended address', async () => {
    const { ana, erp, connect, received, log } = await erpCrew(server);
    const gone = await startErp((_, response) => void response.destroy());
    onTestFinished(gone.close);
    await connect({ url: gone.url, keepSecret: true });
    await ana.punch('in', at('09:00'));
    await received();
    expect(await log('retrying')).toMatchObject([{ failure: 'unreachable' }]);
    await connect({ url: erp.url, keepSecret: true });
    expect(await received()).toHaveLength(2);
  });

  it('pages the log, and drops it on disconnecting', async () => {
    const { ana, api, companyId, received, log } = await erpCrew(server);
    for (let hour = 10; hour < 19; hour++) await ana.work(at(`${hour}:00`), at(`${hour}:30`));
    const { length } = await received();
    const first = await api.log({ companyId });
    const second = await api.log({ companyId, after: first.next });
    expect(new Set([...first.entries, ...second.entries].map(({ id }) => id)).size).toBe(length);
    expect(second.next).toBeNull();

    await api.disconnect({ companyId });
    await ana.punch('in', at('19:00'));
    expect(await log()).toEqual([]);
  });
});
