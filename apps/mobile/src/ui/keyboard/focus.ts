import type { ViewProps } from 'react-native';

// Phones move a screen reader's focus by themselves when a screen or a dialog comes and goes.
export function focusContent(): void {}
export function useArrival(_title: string): void {}
export function useReturnFocus(): void {}
export const useDetailFocus = (_open: boolean, _close: () => void): Record<'list' | 'pane', ViewProps> => ({
  list: {},
  pane: {},
});
