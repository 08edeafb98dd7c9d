import { globSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import ts from 'typescript';
import { root } from '../checkout/project.js';

/** The code whose sentences can reach a screen. */
const SOURCES = [
  'packages/{contract,service}/src/**/*.ts',
  'apps/server/src/{imports/**/*,http/errors}.ts',
  'apps/mobile/src/**/*.{ts,tsx}',
];
/** Their words are translated elsewhere, or are fixed: the command line's input, and files that programs read. */
const NOT_FOR_SCREENS =
  /service.src.(words|migrations|exports.payroll|imports.templates)|contract.src.calculate|mobile.src.i18n/;
/** They take words for programmers: the API's description, a log's line, a comparison. */
const FOR_PROGRAMMERS = /^(route|openRoute|(Aggregate)?Error|v\.description)$|(console|log)\.\w+$|\.startsWith$/;
/** A capital and a second word, or a value and then words up to a full stop. */
const SENTENCE = /^(?!Bearer )(?=.*[a-z]{2})[A-Z][A-Za-z’-]*,? \S|^“?\{\{1\}\}”? .*\.$/;
/** A lone word counts under these names. */
const SAID_AS = /^(heading|message)$/;
const FIELD_NAME = /^\w+: /;

/** @param {ts.Node} node */
function isSaid(node) {
  const owner = ts.findAncestor(node.parent, (above) => !ts.isConditionalExpression(above));
  return (
    owner && (ts.isPropertyAssignment(owner) || ts.isVariableDeclaration(owner)) && SAID_AS.test(owner.name.getText())
  );
}

/** @param {ts.Node} node */
function textOf(node) {
  if (ts.isStringLiteralLike(node)) return node.text;
  if (!ts.isTemplateExpression(node)) return '';
  return node.head.text + node.templateSpans.map(({ literal }, at) => `{{${at + 1}}}${literal.text}`).join('');
}

/** @param {ts.Node} node @returns {string[]} */
function sentencesUnder(node) {
  if (ts.isTaggedTemplateExpression(node)) return [];
  const isCall = ts.isCallExpression(node) || ts.isNewExpression(node);
  if (isCall && FOR_PROGRAMMERS.test(node.expression.getText())) return [];
  const text = textOf(node).replace(FIELD_NAME, '');
  const found = SENTENCE.test(text) || (/^[A-Z]/.test(text) && isSaid(node)) ? [text] : [];
  node.forEachChild((child) => void found.push(...sentencesUnder(child)));
  return found;
}

/** The English sentences that are written in the code, as a catalogue: each is its own key. */
export function sentencesInCode() {
  const sentences = globSync(SOURCES, { cwd: root })
    .filter((file) => !NOT_FOR_SCREENS.test(file))
    .sort()
    .flatMap((file) =>
      sentencesUnder(ts.createSourceFile(file, readFileSync(join(root, file), 'utf8'), ts.ScriptTarget.Latest, true)),
    );
  return Object.fromEntries(sentences.map((sentence) => [sentence, sentence]));
}
