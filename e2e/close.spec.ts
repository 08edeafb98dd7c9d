import type { Locator, Page } from '@playwright/test';
import { PRESETS } from '../packages/rules/src/index.ts';
import { DESKTOP, expect, expectAccessible, foundCompany, test } from './support/index.ts';

const MARCH = { from: '2026-03-01', to: '2026-03-31' };
const cet = (day: string, time: string) => `2026-03-${day}T${time}:00+01:00`;
const pdt = (day: string, time: string) => `2026-03-${day}T${time}:00-07:00`;

/*
 * March 2026, worked out by hand.                                           worked  regular  overtime  double
 *
 * Ana, Madrid. Overtime after 8:00; from the 16th after 7:00, with punches rounded to the quarter hour.
 *    2nd  09:00–19:00 less a break of 0:30. 4:00 + 4:00 is reached at 17:30     9:30     8:00      1:30
 *   13th  08:53–17:08                                                           8:15     8:00      0:15
 *   17th  the same punches, now counted as 09:00–17:15                          8:15     7:00      1:15
 *                                                                              26:00    23:00      3:00
 * Ben, at two branches. Overtime after 8:00 in a day, wherever it was worked.
 *   10th  Madrid 06:00–11:00                                                    5:00     5:00
 *   10th  Berlin 14:00–19:00, of which 3:00 completes the eight hours           5:00     3:00      2:00
 *   28th  Berlin 22:00–06:00, and Europe skips 02:00–03:00                      7:00     7:00
 *                                                                     Berlin   12:00    10:00      2:00
 * Cara, Los Angeles. Overtime after 8:00, double time after 12:00, workdays from midnight, short rests paid.
 *    7th  22:00–07:00, and the US skips 02:00–03:00: 2:00 + 6:00                8:00     8:00
 *   12th  06:00–19:00, with a paid rest of 0:15                                13:00     8:00      4:00    1:00
 *   20th  08:00, with no clock-out until a manager adds 12:00                   4:00     4:00
 *                                                                              25:00    20:00      4:00    1:00
 *
 * Everyone: 26:00 + 5:00 + 12:00 + 25:00                                       68:00    58:00      9:00    1:00
 *
 * After the lock, Ana's phone sends 19:00–21:00 of the 13th. That day was already past 8:00, so all 2:00 is overtime.
 * It is paid with April, or, once March is reopened, with March:               70:00    58:00     11:00    1:00
 */
async function workMarch(server) {
  const company = await foundCompany(server);
  const { owner, companyId, branchId } = company;
  await owner.api.branches.update({ companyId, id: branchId, name: 'Madrid', timeZone: 'Europe/Madrid' });
  const berlin = await company.addBranch({ name: 'Berlin', timeZone: 'Europe/Berlin' });
  const losAngeles = await company.addBranch({ name: 'Los Angeles', timeZone: 'America/Los_Angeles' });
  const setPolicy = (policy) => owner.api.policies.change({ companyId, ...policy });
  await setPolicy({ branchId: losAngeles, effectiveFrom: MARCH.from, ...PRESETS['us-california'] });
  await setPolicy({ branchId, effectiveFrom: '2026-03-16', dailyOvertimeAfterMin: 420, roundToMin: 15 });
  const ana = await company.hire({ name: 'Ana Ruiz' });
  const ben = await company.hire({ name: 'Ben Vogel' });
  const benInBerlin = await company.place(ben, { branchId: berlin });
  const cara = await company.hire({ name: 'Cara Lee', branchId: losAngeles });

  async function workWithBreak(member, times: string[]) {
    for (const [index, type] of ['in', 'break_start', 'break_end', 'out'].entries())
      await member.punch(type, times[index]);
  }
  await workWithBreak(
    ana,
    ['09:00', '13:00', '13:30', '19:00'].map((time) => cet('02', time)),
  );
  await cara.work('2026-03-07T22:00:00-08:00', pdt('08', '07:00'));
  await ben.work(cet('10', '06:00'), cet('10', '11:00'));
  await benInBerlin.work(cet('10', '14:00'), cet('10', '19:00'));
  await workWithBreak(
    cara,
    ['06:00', '10:00', '10:15', '19:00'].map((time) => pdt('12', time)),
  );
  await ana.work(cet('13', '08:53'), cet('13', '17:08'));
  await ana.work(cet('17', '08:53'), cet('17', '17:08'));
  await cara.punch('in', pdt('20', '08:00'));
  await benInBerlin.work(cet('28', '22:00'), '2026-03-29T06:00:00+02:00');
  await server.travelTo('2026-04-02T10:00:00+02:00');
  return { company, owner, ana, benInBerlin, cara };
}

const button = (page: Page | Locator, name: string | RegExp) => page.getByRole('button', { name, exact: true });
const dialog = (page: Page) => page.getByRole('dialog').last();
const row = (page: Page, who: string) => page.getByRole('row', { name: who });

async function expectTotals(page: Page, figures: string[]) {
  const totals = page.getByRole('group', { name: 'Period totals' });
  for (const name of figures) await expect(totals.getByRole('group', { name, exact: true })).toBeVisible();
}

async function expectExplained(page: Page, sentences: string[]) {
  for (const sentence of sentences) await expect(dialog(page)).toContainText(sentence);
}

test('payroll closes a month across Madrid, Berlin and Los Angeles', async ({ server, deviceOf }) => {
  test.slow();
  const { company, owner, ana, cara } = await workMarch(server);
  const phone = await deviceOf(ana);
  const desk = await deviceOf(owner, DESKTOP);

  await test.step('the worker traces her overtime, and disputes', async () => {
    await phone.goto('/history');
    await button(phone, 'Timesheet').click();
    await expect(button(phone, 'Overtime 3:00, explain')).toBeVisible();
    await expectAccessible(phone);
    await button(phone, 'Overtime 3:00, explain').click();
    await dialog(phone)
      .getByRole('button', { name: /Mon,? 2 Mar/ })
      .click();
    await expectExplained(phone, ['1:30 overtime: past 8:00 at 17:30', '13:00 – 13:30 · Unpaid']);
    await button(phone, 'Back to the total').click();
    await dialog(phone)
      .getByRole('button', { name: /17 Mar/ })
      .click();
    await expectExplained(phone, ['1:15 overtime: past 7:00 at 16:00', 'clock-in counts as 09:00', 'counts as 17:15']);
    await button(phone, 'Close').click();
    await button(phone, 'Dispute').click();
    await phone.getByLabel('What is wrong?').fill('The evening of the 13th is missing');
    await button(phone, 'Send dispute').click();
    await expect(phone.getByText('Disputed', { exact: true })).toBeVisible();
  });

  await test.step('the alert leads payroll to her timesheet', async () => {
    await desk.goto('/alerts');
    await row(desk, 'Ana Ruiz disputes a timesheet').click();
    await expect(desk.getByText('“The evening of the 13th is missing”')).toBeVisible();
  });

  await test.step('a missing punch blocks the lock, and leads to its record', async () => {
    await desk.getByRole('link', { name: 'Timesheets' }).click();
    await button(desk, 'Lock period').click();
    await dialog(desk)
      .getByRole('button', { name: /Missing punch.*Cara Lee/ })
      .click();
    await expect(desk).toHaveURL(new RegExp(`/record/${cara.membershipId}/2026-03-20`));
    await owner.api.corrections.create({
      ...cara.key,
      proposedType: 'out',
      proposedTime: pdt('20', '12:00'),
      reason: 'Left at noon',
    });
    await desk.goto('/timesheets');
  });

  await test.step('the figures are those worked out above', async () => {
    await expectTotals(desk, ['Worked 68:00', 'Regular 58:00', 'Overtime 9:00', 'Double time 1:00']);
    await expect(row(desk, 'Ana Ruiz')).toContainText(/26:00\s*23:00\s*3:00\s*0:00.*Disputed/);
    await expect(row(desk, 'Ben Vogel, Madrid')).toContainText(/5:00\s*5:00\s*0:00\s*0:00/);
    await expect(row(desk, 'Ben Vogel, Berlin')).toContainText(/12:00\s*10:00\s*2:00\s*0:00/);
    await expect(row(desk, 'Cara Lee')).toContainText(/25:00\s*20:00\s*4:00\s*1:00/);
    await expectAccessible(desk);

    await button(desk, 'Overtime 9:00, explain').click();
    await expect(dialog(desk)).toContainText(/Cara Lee.*4:00.*Ana Ruiz.*3:00.*Ben Vogel.*2:00.*Total.*9:00/);
    await button(dialog(desk), /Ben Vogel/).click();
    await button(desk, 'Worked 12:00, explain').click();
    await dialog(desk)
      .getByRole('button', { name: /10 Mar/ })
      .click();
    await expectExplained(desk, ['2:00 overtime: past 8:00 at 17:00', 'Hours at another branch count']);
    await expect(dialog(desk)).not.toContainText('Madrid');
    await button(desk, 'Back to the total').click();
    await dialog(desk)
      .getByRole('button', { name: /28 Mar/ })
      .click();
    await expectExplained(desk, ['22:00 – Sun 06:00 · Regular7:00', 'The clocks went forward by 1:00']);
    await expectAccessible(desk);
    await dialog(desk).getByRole('button', { name: 'Close' }).click();

    await button(desk, /^Olga Owner/).click();
    await button(desk, 'Previous person').click();
    await expect(desk.getByRole('heading', { name: 'Cara Lee' })).toBeVisible();
    await button(desk, 'Double time 1:00, explain').click();
    await dialog(desk)
      .getByRole('button', { name: /12 Mar/ })
      .click();
    await expectExplained(desk, ['1:00 double time: past 12:00 at 18:00', '10:00 – 10:15 · Paid']);
    await dialog(desk).getByRole('button', { name: 'Close' }).click();
    await expect(desk.getByRole('dialog')).toHaveCount(0);
    await button(desk, 'Close').click();
  });

  await test.step('payroll approves and locks', async () => {
    await desk.getByRole('checkbox', { name: 'Select all' }).click();
    await button(desk, 'Approve 4').click();
    await button(desk, 'Approve anyway').click();
    await expectTotals(desk, ['Approved 4/5']);
    await button(desk, 'Lock period').click();
    await expectExplained(desk, ['2 devices have not reported since the period ended']);
    await button(desk, 'Lock').click();
    await expect(desk.getByText(/Locked by Olga Owner/)).toBeVisible();
  });

  await test.step('a punch after the lock changes no figure and no file, and is paid with April', async () => {
    const file = (await company.exportFile(MARCH)).text;
    await ana.upload('in', cet('13', '19:00'));
    await ana.upload('out', cet('13', '21:00'));
    expect((await company.exportFile(MARCH)).text).toBe(file);
    await desk.reload();
    await expectTotals(desk, ['Worked 68:00', 'Overtime 9:00']);
    await button(desk, 'Next period').click();
    await expectTotals(desk, ['Worked 2:00', 'Regular 0:00', 'Overtime 2:00']);
    await expect(row(desk, 'Ana Ruiz')).toContainText('Adjusted +2:00');

    await phone.goto('/history');
    await expect(button(phone, 'Overtime 2:00, explain')).toBeVisible();
    await expect(phone.getByText('No attendance')).toHaveCount(0);
    await phone.getByRole('button', { name: /13 Mar.*\+2:00 overtime/ }).click();
    await expect(
      phone.getByText('+2:00 overtime: an adjustment in the pay period that includes 1 Apr 2026.'),
    ).toBeVisible();
    await button(phone, 'Overtime 0:15, explain').click();
    await phone.getByRole('radio', { name: 'As it stands now' }).click();
    await expectExplained(phone, ['2:15 overtime: past 8:00 at 16:53']);
    await button(phone, 'Close').click();
    await button(phone, 'Request correction').click();
    await expectExplained(phone, ['the change becomes an adjustment']);
  });

  await test.step('reopening takes it into March, and outdates her approval', async () => {
    await button(desk, 'Previous period').click();
    await button(desk, 'Reopen').click();
    await desk.getByLabel('Reason').fill('Pay Ana’s evening with March');
    await button(desk, 'Reopen period').click();
    await expectTotals(desk, ['Worked 70:00', 'Regular 58:00', 'Overtime 11:00', 'Approved 3/5']);
    await expect(row(desk, 'Ana Ruiz')).toContainText('Changed since approved');
    await button(desk, 'Export').click();
    await expect(desk).toHaveURL(/\/export\?from=2026-03-01&to=2026-03-31/);
    await button(desk, 'Generate').click();
    const download = desk.waitForEvent('download');
    await button(desk, /^Download/)
      .first()
      .click();
    expect((await download).suggestedFilename()).toBe('timesheet_2026-03-01_2026-03-31.csv');
  });
});
