import { DESKTOP, expect, expectAccessible, foundCompany, test } from './support/index.ts';

const TABLET = { viewport: { width: 1024, height: 768 }, hasTouch: true };

test('a kiosk is paired, takes punches online and offline, limits wrong PINs and is revoked', async ({
  server,
  device,
  deviceOf,
}) => {
  const company = await foundCompany(server);
  const [ana, ben] = [await company.hire(), await company.hire({ name: 'Ben <b>Okafor</b>' })];
  await company.owner.api.members.update({ ...ana.key, employeeNumber: '042' });
  await company.owner.api.kiosks.setPin({ ...ana.key, pin: '0815' });
  const [admin, kiosk] = await Promise.all([deviceOf(company.owner, DESKTOP), device(TABLET)]);
  const press = (name: string, page = kiosk) => page.getByRole('button', { name, exact: true }).click();
  const punchesOf = async (member) => (await member.day('2026-03-02')).punches.map(({ type }) => type);
  /** As a USB scanner does: into whatever has the focus. */
  async function typeInto(field: string, text: string) {
    await expect(kiosk.getByRole('textbox', { name: field })).toBeFocused();
    await kiosk.keyboard.type(`${text}\n`);
  }
  async function identify(pin: string) {
    await typeInto('Employee number', '042');
    await typeInto('PIN', pin);
  }

  await admin.goto('/workspace/kiosks');
  await admin.getByText('Ben <b>Okafor</b>').click();
  await admin.evaluate(() => Object.assign(window, { print() {} }));
  await press('Print a badge', admin);
  await admin.emulateMedia({ media: 'print' });
  await expect(admin.getByRole('article')).toHaveText('Ben <b>Okafor</b>Acme');
  const printed = (await admin.getByRole('article').screenshot()).toString('base64');
  await admin.emulateMedia({ media: 'screen' });
  await press('Close', admin);
  await press('Add kiosk', admin);
  await admin.getByLabel('Name', { exact: true }).fill('Main gate');
  await press('Get the code', admin);
  const code = await admin.getByText(/^\w{4}-\w{4}$/).innerText();

  await kiosk.goto('/kiosk');
  await kiosk.getByLabel('Pairing code').fill(code);
  await press('Pair');
  await expect(admin.getByText('The device is paired.')).toBeVisible();
  await press('Done', admin);
  await expectAccessible(kiosk);

  for (const key of ['0', '4', '2', 'Enter', '0', '8', '1', '5', 'Enter']) await press(key);
  await expect(kiosk.getByRole('button', { name: /^(Clock|Start|End)/ })).toHaveText(['Clock in']);
  await press('Clock in');
  await expect(kiosk.getByRole('alert')).toContainText(/Ana Ruiz.*Clocked in0?8:0/);
  await expect.poll(() => punchesOf(ana)).toEqual(['in']);

  await kiosk.context().setOffline(true);
  await identify('0815');
  await expect(kiosk.getByRole('button', { name: /^(Clock|Start|End)/ })).toHaveText(['Start break', 'Clock out']);
  await press('Start break');
  // The camera is a canvas that shows the printed badge.
  await kiosk.evaluate(async (png) => {
    const image = Object.assign(new Image(), { src: `data:image/png;base64,${png}` });
    await image.decode();
    const canvas = Object.assign(document.createElement('canvas'), { width: 640, height: 480 });
    setInterval(() => canvas.getContext('2d').drawImage(image, 0, 0), 100);
    navigator.mediaDevices.getUserMedia = async () => canvas.captureStream();
  }, printed);
  await press('Scan a badge');
  await press('Clock in');
  await expect(kiosk.getByText('2 punches to send')).toBeVisible();
  await kiosk.context().setOffline(false);
  await expect(kiosk.getByText('All punches sent')).toBeVisible();
  expect([await punchesOf(ana), await punchesOf(ben)]).toEqual([['in', 'break_start'], ['in']]);

  const { companyId, owner } = company;
  const { badges } = await owner.api.kiosks.issueBadges({ companyId, membershipIds: [ana.membershipId] });
  for (let guess = 0; guess < 5; guess++) await identify(`999${guess}`);
  await expect(kiosk.getByText('The number or the PIN is wrong')).toBeVisible();
  const fresh = kiosk.waitForResponse('**/kiosk/roster');
  await kiosk.goto('/');
  await fresh;
  await identify('0815');
  await expect(kiosk.getByText('Too many wrong PINs')).toBeVisible();
  await typeInto('Employee number', badges[0].badge);
  await expect(kiosk.getByRole('button', { name: 'End break' })).toBeVisible();

  await press('Revoke Main gate', admin);
  await press('Revoke', admin);
  await expect(admin.getByText('Revoked', { exact: true })).toBeVisible();
  await kiosk.clock.fastForward(31_000);
  await expect(kiosk.getByText('This kiosk was revoked')).toBeVisible();
  expect(await kiosk.evaluate(() => JSON.stringify(localStorage))).not.toContain('Ana Ruiz');
  await admin.goto(`/record/${ana.membershipId}/2026-03-02`);
  await expect(admin.getByText('At kiosk Main gate')).toHaveCount(2);
});
