import { recoveryLink } from '@timekeeping/service';
import { describe, expect, it } from 'vitest';
import { clientFor, foundCompany, PASSWORD, refusal, signUp, useServer } from './support/index.ts';
import { enrol } from './support/two-step.ts';

const server = useServer();
const signIn = ({ email }, code?: string, password = PASSWORD) =>
  server.anonymous.api.accounts.signIn({ email, password, code });

describe('two-step sign-in', () => {
  it('is set up only with the password and a right code, and cannot be replaced while it is on', async () => {
    const ana = await signUp(server);
    expect(await refusal(ana.api.twoStep.begin({}))).toBe('403 WRONG_PASSWORD');
    const { uri, secret } = await ana.api.twoStep.begin({ password: PASSWORD });
    expect(uri).toMatch(new RegExp(`^otpauth://totp/Timekeeping:.*secret=${secret}`));
    expect(await refusal(ana.api.twoStep.confirm({ code: 'nonsense' }))).toBe('403 WRONG_CODE');
    const earlier = clientFor(server.url, (await signIn(ana)).token);

    await enrol(server, ana);
    expect(await refusal(earlier.api.accounts.me())).toBe('401 NOT_SIGNED_IN');
    expect(await refusal(ana.api.twoStep.begin({ password: PASSWORD }))).toBe('409 TWO_STEP_IS_ON');
  });

  it('needs both the password and a code, and takes each code once', async () => {
    const ana = await signUp(server);
    const { nextCode } = await enrol(server, ana);
    const [skipped, code] = [nextCode(), nextCode()];
    expect(await refusal(signIn(ana, code, 'not the password'))).toBe('401 SIGN_IN_FAILED');
    expect(await refusal(signIn(ana))).toBe('401 CODE_NEEDED');
    const together = await Promise.all([1, 2, 3].map(() => refusal(signIn(ana, code.replace(/.../, '$& ')))));
    expect(together.sort()).toEqual(['403 WRONG_CODE', '403 WRONG_CODE', 'not refused']);
    expect(await refusal(signIn(ana, skipped))).toBe('403 WRONG_CODE');
  });

  it('judges five wrong codes in 15 minutes, also when they come together', async () => {
    const ana = await signUp(server);
    const { nextCode } = await enrol(server, ana);
    const guesses = await Promise.all(
      Array.from({ length: 20 }, () => refusal(ana.api.twoStep.turnOff({ code: '1' }))),
    );
    expect(guesses.filter((outcome) => outcome === '403 WRONG_CODE')).toHaveLength(5);
    expect(await refusal(signIn(ana, nextCode()))).toBe('429 TOO_MANY_ATTEMPTS');
    server.setClock(server.now() + 15 * 60_000);
    await ana.api.twoStep.turnOff({ code: nextCode() });
    expect(await refusal(signIn(ana))).toBe('not refused');
  });

  it('takes each recovery code once, until they are replaced, and stores no secret in the clear', async () => {
    const ana = await signUp(server);
    const { recoveryCodes, nextCode, secret } = await enrol(server, ana);
    await signIn(ana, recoveryCodes[0].toLowerCase());
    expect(await refusal(signIn(ana, recoveryCodes[0]))).toBe('403 WRONG_CODE');
    expect((await ana.api.security.overview()).twoStep.recoveryCodesLeft).toBe(9);
    const stored = JSON.stringify(await server.service.store.db.selectFrom('authenticators').selectAll().execute());
    for (const hidden of [secret, recoveryCodes[1].replaceAll('-', '')]) expect(stored).not.toContain(hidden);

    const renewed = await ana.api.twoStep.renewCodes({ code: nextCode() });
    expect(await refusal(signIn(ana, recoveryCodes[1]))).toBe('403 WRONG_CODE');
    expect(await refusal(signIn(ana, renewed.recoveryCodes[1]))).toBe('not refused');
  });

  it('is not avoided by a reset link, unless the operator removes it', async () => {
    const company = await foundCompany(server);
    const ana = await company.hire();
    const { nextCode } = await enrol(server, ana);
    const reset = (resetToken: string, code?: string) =>
      refusal(server.anonymous.api.accounts.resetPassword({ resetToken, password: 'another password', code }));

    const { resetToken } = await company.owner.api.accounts.issuePasswordReset(ana.key);
    expect(await reset(resetToken)).toBe('401 CODE_NEEDED');
    expect(await reset(resetToken, 'wrong')).toBe('403 WRONG_CODE');
    expect(await refusal(signIn(ana, nextCode()))).toBe('not refused');
    expect(await reset(resetToken, nextCode())).toBe('not refused');

    expect(await reset((await recoveryLink(server.service, ana.email)).secret)).toBe('401 CODE_NEEDED');
    expect(await reset((await recoveryLink(server.service, ana.email, { removeTwoStep: true })).secret)).toBe(
      'not refused',
    );
  });
});

describe('a company that requires it of managers', () => {
  it('cannot be switched to that by an admin who lacks it', async () => {
    const { owner, companyId } = await foundCompany(server);
    expect(await refusal(owner.api.twoStep.setRule({ companyId, required: true }))).toBe('409 TWO_STEP_IS_OFF');
  });

  it('leaves them an employee’s powers, there alone, until they enrol', async () => {
    const company = await foundCompany(server);
    const { owner, companyId } = company;
    const [ana, lead] = [await company.hire(), await company.hire({ name: 'Leo Lead', role: 'team_lead' })];
    const own = await lead.api.companies.create({ name: 'Side business', timeZone: 'UTC' });
    await enrol(server, owner);
    await owner.api.twoStep.setRule({ companyId, required: true });

    expect(await refusal(lead.api.status.list({ companyId }))).toBe('403 NOT_PERMITTED');
    expect(await refusal(lead.api.status.member(ana.key))).toBe('404 NOT_FOUND');
    expect((await lead.punch('in', server.now())).state).toBe('counted');
    expect((await lead.api.accounts.me()).workspaces).toMatchObject([
      { companyId, role: 'employee', companyRole: 'employee', heldBack: true },
      { companyId: own.id, companyRole: 'admin', heldBack: false },
    ]);
    expect((await ana.api.accounts.me()).workspaces[0].heldBack).toBe(false);
    expect(await owner.api.twoStep.rule({ companyId })).toMatchObject({
      required: true,
      managers: [
        { name: 'Leo Lead', enrolled: false },
        { name: 'Olga Owner', enrolled: true },
      ],
    });

    const { nextCode } = await enrol(server, lead);
    expect(await refusal(lead.api.status.list({ companyId }))).toBe('not refused');
    await lead.api.twoStep.turnOff({ code: nextCode() });
    expect(await refusal(lead.api.status.list({ companyId }))).toBe('403 NOT_PERMITTED');
    await owner.api.twoStep.setRule({ companyId, required: false });
    expect(await refusal(lead.api.status.list({ companyId }))).toBe('not refused');
  });
});
