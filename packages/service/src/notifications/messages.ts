import { alertPath } from '@timekeeping/contract';
import type { Service } from '../ports.ts';
import type { LiveAlert } from './relevance.ts';
import { wordsIn } from './words/index.ts';

/** One reader's, newest first. */
type Alerts = [LiveAlert, ...LiveAlert[]];

const LISTED = { push: 3, mail: 20 };

/** A name can neither start a line of its own nor turn the text around it. */
const oneLine = (text: string) => text.replace(/[\p{Cc}\p{Zl}\p{Zp}\p{Bidi_Control}]+/gu, ' ');

const fill = (template: string, values: Record<string, string>) =>
  template.replace(/{(\w+)}/g, (_, name) => oneLine(values[name] ?? ''));

function headline({ language, kind, outcome, name, personId, recipientId }: LiveAlert): string {
  const words = wordsIn(language);
  // Only the person whose request it is hears of a decision.
  if (outcome && (kind === 'correction_decided' || kind === 'leave_decided')) return words[outcome][kind];
  return fill(words[personId === recipientId ? 'own' : 'other'][kind], { name });
}

function whenAndWhere({ language, date, companyName }: LiveAlert): string {
  const day = new Date(date).toLocaleDateString(wordsIn(language).locale, { dateStyle: 'medium', timeZone: 'UTC' });
  return `${day} · ${oneLine(companyName)}`;
}

const titleOf = ([newest, ...older]: Alerts) =>
  older.length === 0 ? headline(newest) : fill(wordsIn(newest.language).several, { count: String(older.length + 1) });

export function alertPush(alerts: Alerts) {
  const title = titleOf(alerts);
  if (alerts.length === 1) return { title, body: whenAndWhere(alerts[0]), path: alertPath(alerts[0]) };
  return { title, body: alerts.slice(0, LISTED.push).map(headline).join('\n'), path: '/alerts' };
}

export function alertMail({ settings: { publicUrl } }: Service, alerts: Alerts) {
  const words = wordsIn(alerts[0].language);
  const paragraphs = alerts
    .slice(0, LISTED.mail)
    .map((alert) => `${headline(alert)}\n${whenAndWhere(alert)}\n${publicUrl}${alertPath(alert)}`);
  if (alerts.length > LISTED.mail) paragraphs.push(`${words.allAlerts}\n${publicUrl}/alerts`);
  return { title: titleOf(alerts), body: [...paragraphs, `${words.chooseAlerts}\n${publicUrl}/settings`].join('\n\n') };
}

export function invitationMail(
  inviter: { displayName: string; language: string | null },
  kind: 'invitation' | 'auditorInvitation',
  company: string,
  url: string,
) {
  const { title, body } = wordsIn(inviter.language)[kind];
  return { title: fill(title, { company }), body: fill(body, { name: inviter.displayName, company, url }) };
}

export function resetMail(language: string | null, url: string) {
  const { title, body } = wordsIn(language).reset;
  return { title, body: fill(body, { url }) };
}
