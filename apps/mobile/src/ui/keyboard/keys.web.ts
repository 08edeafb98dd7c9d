import type { KeyboardEvent } from 'react';
import { controlsIn, inReadingOrder, nearest, neighbour, scrollerOf, type Way } from './geometry';
import type { MapActions } from './keys';

type KeyEvent = KeyboardEvent<HTMLElement>;

const WAYS: Partial<Record<string, Way>> = {
  ArrowLeft: { x: -1, y: 0 },
  ArrowRight: { x: 1, y: 0 },
  ArrowUp: { x: 0, y: -1 },
  ArrowDown: { x: 0, y: 1 },
};
const PAGES: Partial<Record<string, number>> = { PageUp: -0.9, PageDown: 0.9, Home: -1e5, End: 1e5 };
/** Time for a long list to draw the rows that a jump has brought into view. */
const DRAWING_MS = 150;
const MAP_STEP = 24;

/** `handle` says whether it has used the key. Keys from a dialog bubble up through React too, and are left alone. */
const keys = (handle: (event: KeyEvent, from: HTMLElement) => boolean) => ({
  onKeyDown(event: KeyEvent) {
    const from = event.target as HTMLElement;
    if (event.altKey || event.ctrlKey || event.metaKey || !event.currentTarget.contains(from)) return;
    if (!from.matches('input, textarea, select') && handle(event, from)) event.preventDefault();
  },
});

/** For tabs and radio buttons: the arrows choose the next or the previous one, and go round. */
export const choiceKeys = keys(({ key, currentTarget }, from) => {
  const choices = [...currentTarget.querySelectorAll<HTMLElement>('[role=tab], [role=radio]')];
  const way = WAYS[key];
  const index = way ? (choices.indexOf(from) + way.x + way.y) % choices.length : { Home: 0, End: -1 }[key];
  const next = index === undefined ? undefined : choices.at(index);
  next?.focus();
  next?.click();
  return next !== undefined;
});

/** Tab stops once in a group of choices. */
export const choiceTabStop = (isStop: boolean) => ({ tabIndex: isStop ? 0 : -1 });

function moveAmongRows({ key, currentTarget: list }: KeyEvent, from: HTMLElement): boolean {
  const [way, pages] = [WAYS[key], PAGES[key]];
  if (!controlsIn(list).includes(from)) return false;
  if (way) {
    const next = neighbour(list, from, way);
    next?.focus();
    return next !== undefined;
  }
  if (!pages) return false;
  const { left, top } = from.getBoundingClientRect();
  const scroller = scrollerOf(from);
  const distance = pages * scroller.clientHeight;
  const before = scroller.scrollTop;
  scroller.scrollBy(0, distance);
  const unscrolled = distance - (scroller.scrollTop - before);
  setTimeout(() => nearest(controlsIn(list), left, top + unscrolled)?.focus(), DRAWING_MS);
  return true;
}

/** For lists, tables and grids: arrows, Page Up, Page Down, Home and End move the focus. */
export const rowKeys = keys(moveAmongRows);

/** A long list reuses its rows' elements, so after scrolling their order in the document is not the one on screen. */
function tabAmongRows({ shiftKey, currentTarget: list }: KeyEvent, from: HTMLElement): boolean {
  const controls = controlsIn(list);
  const ordered = inReadingOrder(controls);
  const next = ordered.includes(from) ? ordered[ordered.indexOf(from) + (shiftKey ? -1 : 1)] : undefined;
  if (next) next.focus();
  // From this one, the browser's own step leaves the list.
  else if (ordered.includes(from)) controls.at(shiftKey ? 0 : -1)?.focus({ preventScroll: true });
  return next !== undefined;
}

export const recycledRowKeys = keys((event, from) => (event.key === 'Tab' ? tabAmongRows : moveAmongRows)(event, from));

export const mapKeys = ({ pan, zoom, pickCentre }: MapActions) => ({
  tabIndex: 0,
  // Screen readers hand the arrow keys only to this role.
  role: 'application',
  ...keys(({ key }) => {
    const way = WAYS[key];
    if (way) pan({ x: -way.x * MAP_STEP, y: -way.y * MAP_STEP });
    else if (key === '+' || key === '-') zoom(key === '+' ? 1 : -1);
    else if (key === 'Enter') pickCentre();
    else return false;
    return true;
  }),
});
