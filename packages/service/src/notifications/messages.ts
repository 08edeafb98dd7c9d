import { alertPath, fill } from '@timekeeping/contract';
import type { Service } from '../ports.ts';
import { wordsIn } from '../words/index.ts';
import type { LiveAlert } from './relevance.ts';

/** One reader's, newest first. */
type Alerts = [LiveAlert, ...LiveAlert[]];

const LISTED = { push: 3, mail: 20 };

/** A name can neither start a line of its own nor turn the text around it. */
const oneLine = (text: string) => text.replace(/[\p{Cc}\p{Zl}\p{Zp}\p{Bidi_Control}]+/gu, ' ');

function headline({ language, kind, outcome, name, personId, recipientId }: LiveAlert): string {
  const words = wordsIn(language).alerts;
  // Only the person whose request it is hears of a decision.
  if (outcome && (kind === 'correction_decided' || kind === 'leave_decided')) return words[outcome][kind];
  return fill(words[personId === recipientId ? 'own' : 'other'][kind], { name: oneLine(name) });
}

function whenAndWhere({ language, date, companyName }: LiveAlert): string {
  const day = new Date(date).toLocaleDateString(wordsIn(language).locale, { dateStyle: 'medium', timeZone: 'UTC' });
  return `${day} · ${oneLine(companyName)}`;
}

const titleOf = ([newest, ...older]: Alerts) =>
  older.length === 0 ? headline(newest) : fill(wordsIn(newest.language).alerts.several, { count: older.length + 1 });

export function alertPush(alerts: Alerts) {
  const title = titleOf(alerts);
  if (alerts.length === 1) return { title, body: whenAndWhere(alerts[0]), path: alertPath(alerts[0]) };
  return { title, body: alerts.slice(0, LISTED.push).map(headline).join('\n'), path: '/alerts' };
}

export function alertMail({ settings: { publicUrl } }: Service, alerts: Alerts) {
  const words = wordsIn(alerts[0].language).alerts;
  const paragraphs = alerts
    .slice(0, LISTED.mail)
    .map((alert) => `${headline(alert)}\n${whenAndWhere(alert)}\n${publicUrl}${alertPath(alert)}`);
  if (alerts.length > LISTED.mail) paragraphs.push(`${words.seeAll}\n${publicUrl}/alerts`);
  return { title: titleOf(alerts), body: [...paragraphs, `${words.choose}\n${publicUrl}/settings`].join('\n\n') };
}

export function invitationMail(
  inviter: { displayName: string; language: string | null },
  kind: 'invitation' | 'auditorInvitation',
  company: string,
  url: string,
) {
  const { title, body } = wordsIn(inviter.language)[kind];
  const values = { name: oneLine(inviter.displayName), company: oneLine(company), url };
  return { title: fill(title, values), body: fill(body, values) };
}

export function resetMail(language: string | null, url: string) {
  const { title, body } = wordsIn(language).reset;
  return { title, body: fill(body, { url }) };
}
