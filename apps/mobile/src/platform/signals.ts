import { focusManager, onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { watchConnectivity } from './connectivity';

/** Feeds the query library's two managers, which the rest of the app then listens to. */
export function connectSignals(): void {
  onlineManager.setEventListener(watchConnectivity);
  focusManager.setEventListener((setFocused) => {
    const subscription = AppState.addEventListener('change', (state) => setFocused(state === 'active'));
    return () => subscription?.remove();
  });
}

export const onReconnect = (listener: () => void) => onlineManager.subscribe((online) => online && listener());

export const onForeground = (listener: () => void) => focusManager.subscribe((focused) => focused && listener());

/** Whether the device has a network. The server may still be out of reach. */
export const useOnline = (): boolean => useSyncExternalStore(onlineManager.subscribe, () => onlineManager.isOnline());
