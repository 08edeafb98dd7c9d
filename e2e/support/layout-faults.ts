/** Runs in the page, so it uses nothing from outside itself. `largeText` also forbids shortening with an ellipsis. */
export function layoutFaults(largeText: boolean): string[] {
  const faults = new Set<string>();
  const say = (fault: string, element: Element) =>
    faults.add(`${fault}: "${(element.ariaLabel ?? element.textContent).slice(0, 50)}"`);
  const range = document.createRange();

  function checkFrames(text: Element, box: DOMRect) {
    const free = { x: true, y: true };
    // A font's box is taller than its letters.
    const slack = Number.parseFloat(getComputedStyle(text).fontSize) / 4;
    for (let frame = text; frame; frame = frame.parentElement) {
      const { overflowX, overflowY, textOverflow, position } = getComputedStyle(frame);
      if (overflowX === 'visible' && position !== 'fixed') continue;
      const edge = frame.getBoundingClientRect();
      // Tabs, chips and tables may scroll sideways.
      if (
        overflowX === 'auto' &&
        overflowY === 'hidden' &&
        frame.querySelector('[role=tablist], [role=radiogroup], [role=table]')
      )
        free.x = false;
      if (overflowY === 'auto') free.y = false;
      const cutAcross = free.x && (box.left < edge.left - 1 || box.right > edge.right + 1);
      const cutDown = free.y && (box.top < edge.top - slack || box.bottom > edge.bottom + slack);
      if (textOverflow === 'ellipsis' && !largeText) return;
      if (cutAcross || cutDown) return say(cutAcross ? 'cut off at the side' : 'cut off at the top or bottom', text);
      if (position === 'fixed') return;
    }
  }

  /** A word may be broken only where it has had most of a phone's width to itself. */
  function checkWords(node: Text, text: Element) {
    if (text.getBoundingClientRect().width > 200) return;
    for (const { 0: word, index } of node.data.matchAll(/(?<!\S)[\p{L}\d:]{2,}(?![^\s,])/gu)) {
      range.setStart(node, index);
      range.setEnd(node, index + word.length);
      if (new Set([...range.getClientRects()].map(({ top }) => top)).size > 1) return say('squeezed', text);
    }
  }

  const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  while (walker.nextNode()) {
    const node = walker.currentNode as Text;
    const text = node.parentElement;
    if (!node.data.trim() || !text.checkVisibility() || text.closest('svg, select, #skip-link')) continue;
    range.selectNode(node);
    checkFrames(text, range.getBoundingClientRect());
    checkWords(node, text);
  }

  // A chart's bars are as narrow as its period is long, and the list under it opens the same days.
  for (const control of document.querySelectorAll('button, a[role], [role][tabindex="0"]:not([role=presentation])')) {
    const { width, height } = control.getBoundingClientRect();
    if (width > 0 && height < 100 && Math.min(width, height) < 43.5) say('smaller than 44 px', control);
  }
  return [...faults];
}
