import { type KeyboardEvent, type MouseEvent, type PointerEvent, useRef } from 'react';

/** The share of the track that counts as one of its ends, and the time allowed between the clicks on them. */
const ENDS = { share: 0.25, withinMs: 5000 };

/**
 * Lets a keyboard or a screen reader fire a button that a plain tap must not.
 * Their clicks have no count, or follow no press by a pointer that has a size.
 * Someone who points but cannot drag clicks the start of the track and then its end. A pocket has no mouse.
 */
export function useActivation(activate: () => void) {
  const pressed = useRef(false);
  const byMouse = useRef(false);
  const startedAt = useRef(Number.NEGATIVE_INFINITY);

  function endsTwoClicks({ clientX, currentTarget, timeStamp }: MouseEvent) {
    const { left, width } = currentTarget.getBoundingClientRect();
    const share = (clientX - left) / width;
    const ends = share > 1 - ENDS.share && timeStamp - startedAt.current < ENDS.withinMs;
    startedAt.current = share < ENDS.share ? timeStamp : Number.NEGATIVE_INFINITY;
    return ends;
  }

  return {
    onPointerDown({ width, height, pressure, pointerType }: PointerEvent) {
      const byTalkBack = pointerType === 'mouse' && pressure === 0 && navigator.userAgent.includes('Android');
      pressed.current = width * height > 0 && !byTalkBack;
      byMouse.current = pointerType === 'mouse';
    },
    onClick(event: MouseEvent) {
      if (event.detail === 0 || !pressed.current || (byMouse.current && endsTwoClicks(event))) activate();
      pressed.current = false;
    },
    onKeyDown(event: KeyboardEvent) {
      // A held Enter would fire again and again.
      if (event.repeat && event.key === 'Enter') event.preventDefault();
    },
  };
}
