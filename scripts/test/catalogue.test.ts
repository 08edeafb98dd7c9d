import { expect, it } from 'vitest';
import { catalogueProblems } from '../checks/catalogue.js';

const english = {
  hello: { text: 'Hi {{name}}' },
  days_one: 'A day',
  days_other: '{{count}} days',
  n: '{{count}} chosen',
};
const french = { hello: { text: 'Salut {{name}}' }, days_one: '{{count}} jour', days_other: '{{count}} jours' };
const problemsWith = (changes) =>
  catalogueProblems(english, JSON.parse(JSON.stringify({ ...french, n: 'Choix : {{count}}', ...changes })), 'fr');

it.each([
  [{ hello: {} }, 'missing key "hello.text": "Hi {{name}}"'],
  [{ hello: { text: ' ' } }, 'missing key "hello.text": "Hi {{name}}"'],
  [{ bye: 'Adieu' }, 'extra key "bye"'],
  [{ days_one: undefined }, 'missing plural form "days_one": "A day"'],
  [{ n: undefined, n_other: '{{count}} choisis' }, 'missing plural form "n_one": "{{count}} chosen"'],
  [{ hello: { text: 'Salut {{nom}}' } }, 'placeholders of "hello.text" are {{nom}}, and in English {{name}}'],
  [{ days_other: 'Des jours' }, 'placeholders of "days_other" are none, and in English {{count}}'],
])('says what is wrong with %j', (changes, problem) => expect(problemsWith(changes)).toEqual([problem]));

it('lets a language have plural forms where English has one text', () => {
  expect(problemsWith({ n: undefined, n_one: '{{count}} choisi', n_other: '{{count}} choisis' })).toEqual([]);
});

it('asks for the forms of each language', () => {
  expect(catalogueProblems(english, { ...french, n: '{{count}}' }, 'pl')).toEqual([
    'missing plural form "days_many": "{{count}} days"',
    'missing plural form "days_few": "{{count}} days"',
  ]);
});
