import { QueryClientProvider } from '@tanstack/react-query';
import { type ReactNode, useEffect } from 'react';
import { keyValue } from '@/platform/key-value';
import { connectSignals, onReconnect } from '@/platform/signals';
import { startSync } from '@/sync/start-sync';
import { connectOfflineCache } from './offline-cache';
import { queryClient } from './query-client';
import { session } from './session';

// Before the first render, which then already has the cached answers.
connectSignals();
connectOfflineCache(queryClient, session.store, keyValue);

export function DataProvider({ children }: { children: ReactNode }) {
  useEffect(startSync, []);
  useEffect(() => {
    session.finishSignOut();
    return onReconnect(session.finishSignOut);
  }, []);
  return <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>;
}
