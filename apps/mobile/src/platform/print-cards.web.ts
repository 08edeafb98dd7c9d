import type { PrintedCard } from './print-cards';

const STYLE = `
  #cards { display: none; }
  @media print {
    html, body { height: auto; overflow: visible; background: white; color-scheme: light; }
    body > :not(#cards) { display: none !important; }
    #cards { display: grid; grid-template-columns: 1fr 1fr; color: black; font: 10pt/1.35 sans-serif; }
    #cards article { display: flex; gap: 3mm; align-items: center; height: 50mm; padding: 4mm; min-width: 0;
      border: 1px dashed gray; break-inside: avoid; overflow-wrap: anywhere; }
    #cards svg { flex: none; width: 38mm; }
    #cards h2 { margin: 0; font-size: 13pt; }
    #cards p { margin: 1.5mm 0 0; }
  }`;

function element(tag: string, ...children: (Node | string)[]) {
  const made = document.createElement(tag);
  made.append(...children);
  return made;
}

function cardOf({ title, lines, code: { path, side } }: PrintedCard) {
  const card = element('article', element('div', element('h2', title), ...lines.map((line) => element('p', line))));
  card.insertAdjacentHTML('afterbegin', `<svg viewBox="0 0 ${side} ${side}"><path d="${path}"/></svg>`);
  return card;
}

/** The cards take the page's place on paper only. */
export function printCards(cards: PrintedCard[]): void {
  document.getElementById('cards')?.remove();
  const sheet = Object.assign(element('div', element('style', STYLE), ...cards.map(cardOf)), { id: 'cards' });
  document.body.append(sheet);
  window.addEventListener('afterprint', () => sheet.remove(), { once: true });
  window.print();
}
