import { expect, it } from 'vitest';
import { readImportFile } from '../src/imports/reader/read-file.ts';
import { useServer } from './support/index.ts';
import { MARCH, payrollCompany } from './support/payroll.ts';

const server = useServer();

it.each([
  ['csv', 'de', undefined],
  ['xlsx', 'en', 'People'],
  ['xlsx', 'es', 'Personas'],
  ['xlsx', 'de', 'Personen'],
  ['xlsx', 'fr', 'Personnes'],
])('reads its own %s export in %s back, over a night when the clocks change', async (format, language, sheet) => {
  const company = await payrollCompany(server);
  const ana = await company.hire();
  await company.owner.api.members.update({ ...ana.key, employeeNumber: '007' });
  const night = ['2026-03-28T22:00:00+01:00', '2026-03-29T08:30:00+02:00'];
  await ana.work(...night);
  const { bytes } = await company.exportFile({ ...MARCH, format, language });

  const choices = { timeZone: 'Europe/Madrid' };
  const member = format === 'csv' ? ana.email : '007';
  expect(await readImportFile('punches', bytes, choices)).toMatchObject({
    rows: night.map((time) => ({ member, time: Date.parse(time) })),
    problems: [],
  });
  expect(await readImportFile('members', bytes, { ...choices, sheet })).toMatchObject({
    rows: [{ name: ana.name, email: ana.email }],
    problems: [],
  });
});
