import { type KeyboardEvent, type MouseEvent, type PointerEvent, useRef } from 'react';

/**
 * Lets a keyboard or a screen reader fire a button that a plain tap must not.
 * Their clicks have no count, or follow no press by a pointer that has a size.
 */
export function useActivation(activate: () => void) {
  const pressed = useRef(false);
  return {
    onPointerDown({ width, height, pressure, pointerType }: PointerEvent) {
      const byTalkBack = pointerType === 'mouse' && pressure === 0 && navigator.userAgent.includes('Android');
      pressed.current = width * height > 0 && !byTalkBack;
    },
    onClick({ detail }: MouseEvent) {
      if (detail === 0 || !pressed.current) activate();
      pressed.current = false;
    },
    onKeyDown(event: KeyboardEvent) {
      // A held Enter would fire again and again.
      if (event.repeat && event.key === 'Enter') event.preventDefault();
    },
  };
}
