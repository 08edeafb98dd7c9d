/** Finds a browser's controls by where they are on screen. */
export interface Way {
  x: -1 | 0 | 1;
  y: -1 | 0 | 1;
}

export const controlsIn = (list: HTMLElement): HTMLElement[] => [
  ...list.querySelectorAll<HTMLElement>('[role][tabindex="0"]'),
];

const rowTop = (control: HTMLElement) => (control.closest('[role=row], li') ?? control).getBoundingClientRect().top;

export const inReadingOrder = (controls: HTMLElement[]): HTMLElement[] =>
  [...controls].sort((a, b) => rowTop(a) - rowTop(b));

/** A step sideways counts double, so that going up or down keeps to its column. */
export function nearest(controls: HTMLElement[], left: number, top: number): HTMLElement | undefined {
  function distance(control: HTMLElement) {
    const box = control.getBoundingClientRect();
    return 2 * Math.abs(box.left - left) + Math.abs(box.top - top);
  }
  return [...controls].sort((a, b) => distance(a) - distance(b))[0];
}

export function neighbour(list: HTMLElement, from: HTMLElement, way: Way): HTMLElement | undefined {
  const here = from.getBoundingClientRect();
  const ahead = controlsIn(list).filter((control) => {
    const there = control.getBoundingClientRect();
    if (way.y) return way.y > 0 ? there.top >= here.bottom - 1 : there.bottom <= here.top + 1;
    return rowTop(control) === rowTop(from) && (there.left - here.left) * way.x > 0;
  });
  return nearest(ahead, here.left, here.top);
}

export function scrollerOf(element: HTMLElement): HTMLElement {
  const scrolls = element.scrollHeight > element.clientHeight && getComputedStyle(element).overflowY === 'auto';
  return scrolls || !element.parentElement ? element : scrollerOf(element.parentElement);
}
