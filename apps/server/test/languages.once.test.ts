import { translatorOf } from '@timekeeping/contract';
import readWorkbook from 'read-excel-file/node';
import { afterAll, describe, expect, it } from 'vitest';
import { recognise } from '../src/imports/reader/columns.ts';
import { startMailServer, startPushService } from './support/channels.ts';
import { deliverAll } from './support/deliver.ts';
import { importer } from './support/imports.ts';
import { useServer } from './support/index.ts';
import { MARCH, pagesOf, payrollCompany } from './support/payroll.ts';
import { at } from './support/records.ts';

const [mail, web] = await Promise.all([startMailServer(), startPushService()]);
const server = useServer({ env: { ...mail.env, ...web.env } });
afterAll(() => [mail, web].map((service) => service.close()));

const EXPECTED = {
  es: {
    push: { title: 'Ana Ruiz ha fichado la entrada tarde', body: '2 mar 2026 · Acme' },
    invitation: 'Únete a Acme para registrar tu jornada',
    pdf: ['Hoja de horas', 'lun, 2 mar', 'Página 1'],
    names: ['Principal', 'Vacaciones', 'Año Nuevo', 'Alemania', 'Turno en Acme'],
    invalid: 'name: Usa como máximo 120 caracteres; timeZone: Usa una zona horaria como Europe/Madrid',
    problem: '“soon” no es una hora. Escríbela como 08:30 u 8:30 AM.',
  },
  de: {
    push: { title: 'Ana Ruiz hat verspätet eingestempelt', body: '02.03.2026 · Acme' },
    invitation: 'Treten Sie Acme bei, um Ihre Arbeitszeit zu erfassen',
    pdf: ['Stundenzettel', 'Mo., 2. März', 'Überstd.'],
    names: ['Hauptstandort', 'Urlaub', 'Neujahr', 'Deutschland', 'Schicht bei Acme'],
    invalid: 'name: Verwenden Sie höchstens 120 Zeichen; timeZone: Verwenden Sie eine Zeitzone wie Europe/Berlin',
    problem: '“soon” ist keine Uhrzeit. Schreiben Sie sie wie 08:30 oder 8:30 AM.',
  },
  fr: {
    push: { title: 'Ana Ruiz a pointé en retard', body: '2 mars 2026 · Acme' },
    invitation: 'Rejoignez Acme pour enregistrer votre temps de travail',
    pdf: ['Feuille de temps', 'lun. 2 mars', 'Non clôturé'],
    names: ['Siège', 'Congés payés', 'Nouvel An', 'Allemagne', 'Service chez Acme'],
    invalid: 'name: Utilisez 120 caractères au plus; timeZone: Utilisez un fuseau horaire comme Europe/Paris',
    problem: '“soon” n’est pas une heure. Écrivez-la sous la forme 08:30 ou 8:30 AM.',
  },
};

async function pdfOf(member, language: string) {
  const file = await member.api.exports.timesheet({ ...member.key, ...MARCH, language });
  return (await pagesOf(await file.arrayBuffer())).join().replace(/\s/g, ' ');
}

describe.each(Object.entries(EXPECTED))('in %s', (language, expected) => {
  async function companySpeaking() {
    const company = await payrollCompany(server);
    await company.owner.api.notifications.reportLanguage({ language });
    return company;
  }

  it('an alert follows its reader, and an invitation its sender', async () => {
    const company = await companySpeaking();
    const [lead, ana] = [await company.hire({ name: 'Lena Lead', role: 'team_lead' }), await company.hire()];
    const browser = web.newBrowser();
    await lead.api.notifications.reportLanguage({ language });
    await lead.api.notifications.addDevice(browser.device);
    await lead.api.notifications.choose({ kind: 'late', channels: ['email', 'browser'] });
    await company.schedule(ana, '2026-03-02', '09:00', '17:00');
    await ana.punch('in', at('09:07'));
    await company.invite({ email: `${language}@example.test` });
    await deliverAll(server);
    expect(browser.received).toMatchObject([expected.push]);
    expect(mail.to(lead.email)).toContainEqual(expect.objectContaining({ subject: expected.push.title }));
    expect(mail.to(`${language}@example.test`)).toMatchObject([{ subject: expected.invitation }]);
  });

  it('a PDF has its words and dates, and the import finds the breaks of a workbook', async () => {
    const company = await companySpeaking();
    const ana = await company.hire();
    await ana.work(at('08:00'), at('17:30'));
    const text = await pdfOf(ana, language);
    for (const words of [...expected.pdf, '08:00 – 17:30']) expect(text).toContain(words);

    const columnsIn = async (language: string) => {
      const [days] = await readWorkbook((await company.exportFile({ ...MARCH, format: 'xlsx', language })).bytes);
      const { employeeNumber, date, start, end, duration, break: rest } = recognise('punches', days.data[0]);
      return [employeeNumber, date, start, end, duration, rest];
    };
    expect(await columnsIn(language)).toEqual([1, 4, 5, 6, 7, 8]);
  });

  it('the server names things as the founder would', async () => {
    const company = await companySpeaking();
    const { api } = company.owner;
    const { id: companyId, branchId } = await api.companies.create({ name: 'B', timeZone: 'Europe/Madrid', language });
    const key = { companyId, branchId };
    await api.holidays.follow({ ...key, country: 'DE' });
    await company.schedule(company.owner, '2026-03-03', '09:00', '17:00');
    const { url } = await api.schedules.makeCalendarLink({ companyId: company.companyId });
    expect([
      (await api.companies.get({ companyId })).branches[0].name,
      (await api.leave.setup({ companyId })).types[0].name,
      (await api.holidays.list({ ...key, year: 2026 })).holidays[0].name,
      (await api.holidays.places(key)).countries.find(({ code }) => code === 'DE').name,
      /SUMMARY:(.*)/.exec(await (await fetch(url)).text())[1],
    ]).toEqual(expected.names);
  });

  it('the app can word a validation error and an import problem, which the API gives in English', async () => {
    const company = await companySpeaking();
    const translate = translatorOf((await import(`../../../packages/contract/src/sentences/${language}.json`)).default);
    const error = await company.owner.api.companies.create({ name: 'x'.repeat(121), timeZone: 'Mars' }).catch((e) => e);
    expect(error.message).toMatch(/^name: Use at most 120 characters/);
    expect(translate(error.message)).toBe(expected.invalid);

    const rows = ['email,date,start,end', `${company.owner.email},2026-03-09,soon,17:00`];
    const { preview } = await importer(company, company.owner).preview('shifts', rows);
    expect(preview.problems.map(({ message }) => translate(message))).toEqual([expected.problem]);
    expect(translate('Something that a newer server says.')).toBe('Something that a newer server says.');
  });
});

it('a PDF follows the region and the clock, and is English for a tag that means nothing', async () => {
  const ana = await (await payrollCompany(server)).hire();
  await ana.work(at('08:00'), at('17:30'));
  expect(await pdfOf(ana, 'en-US-u-hc-h12')).toContain('Mon, Mar 2 8:00 AM – 5:30 PM');
  for (const tag of ['en-GB-u-hc-h23', 'xx-!!', '']) expect(await pdfOf(ana, tag)).toContain('Mon 2 Mar 08:00 – 17:30');
});
