import { useFocusEffect } from 'expo-router';
import { type FocusEvent, type KeyboardEvent, useCallback, useEffect, useId, useRef, useState } from 'react';
import { i18n } from '@/i18n';

/** The page's heading is where the focus is put for want of a better place. */
const focusIsAdrift = () => document.activeElement?.matches('body, h1');

export function focusContent(): void {
  const start = document.querySelector<HTMLElement>('main h1') ?? document.querySelector('main');
  start?.setAttribute('tabindex', '-1');
  start?.focus({ preventScroll: true });
}

let hasNavigated = false;
let firstPath: string | undefined;

/** Does for a new screen what loading a page would: names the document, and starts reading at the top. */
export function useArrival(title: string): void {
  useFocusEffect(
    useCallback(() => {
      document.title = `${title} · ${i18n.t('appName')}`;
    }, [title]),
  );
  useEffect(() => {
    // The router writes the address after the screen has mounted.
    const timer = setTimeout(() => {
      firstPath ??= location.pathname;
      hasNavigated ||= location.pathname !== firstPath;
      if (hasNavigated && document.activeElement?.matches('body, nav *')) focusContent();
    });
    return () => clearTimeout(timer);
  }, []);
}

/** Gives the focus back to what opened a dialog. `Modal` loses track of that when a field has `autoFocus`. */
export function useReturnFocus(): void {
  const [opener] = useState(document.activeElement as HTMLElement | null);
  useEffect(
    () => () => {
      if (focusIsAdrift()) opener?.focus();
      if (focusIsAdrift()) focusContent();
    },
    [opener],
  );
}

/** Takes the focus from a row to the detail that it opens, and back when that closes. */
export function useDetailFocus(open: boolean, close: () => void) {
  const id = useId();
  const last = useRef<{ row: HTMLElement; wasOpen: boolean }>(undefined);
  const isOpen = (row: HTMLElement) => row.ariaCurrent === 'true';

  useEffect(() => {
    if (!last.current || last.current.wasOpen === isOpen(last.current.row)) return;
    last.current.wasOpen = !last.current.wasOpen;
    const { row, wasOpen } = last.current;
    if (wasOpen && (document.activeElement === row || focusIsAdrift())) document.getElementById(id)?.focus();
    else if (!open && focusIsAdrift()) row.focus();
  });

  return {
    list: {
      onFocus({ target, currentTarget }: FocusEvent<HTMLElement>) {
        if (currentTarget.contains(target)) last.current = { row: target, wasOpen: isOpen(target) };
      },
    },
    pane: {
      id,
      tabIndex: 0,
      onKeyDown({ key, target, currentTarget }: KeyboardEvent<HTMLElement>) {
        if (key !== 'Escape' || !currentTarget.contains(target as Node)) return;
        last.current?.row.focus();
        close();
      },
    },
  };
}
