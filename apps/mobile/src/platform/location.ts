import { useEffect } from 'react';
import { create } from 'zustand';
import { askPermission, openSettings, readFix, readPermission, watchPermission } from './locator';
import { FIX_TIMEOUT_MS, type Fix, type FixRequest, type LocationPermission } from './ports';
import { onForeground } from './signals';

const usePermission = create<LocationPermission | 'checking'>(() => 'checking');

async function settle(answer: Promise<LocationPermission>): Promise<LocationPermission> {
  const permission = await answer;
  usePermission.setState(permission, true);
  return permission;
}

const recheck = () => settle(readPermission());
const request = () => settle(askPermission());

/** `openSettings` is null in a browser, where the screen has to say how to allow the location. */
export function useLocationPermission() {
  useEffect(() => {
    recheck();
    const stops = [onForeground(recheck), watchPermission(recheck)];
    return () => {
      for (const stop of stops) stop();
    };
  }, []);
  return { permission: usePermission(), request, openSettings };
}

/** A fresh high-accuracy fix, or null when there is none in time. It never rejects. */
export function takeFix({ withinMs = FIX_TIMEOUT_MS, mayAsk = true }: Partial<FixRequest> = {}): Promise<Fix | null> {
  async function attempt() {
    const known = await recheck();
    const permission = known === 'undetermined' && mayAsk ? await request() : known;
    return permission === 'granted' ? readFix(withinMs) : null;
  }
  // The phone's call has no timeout, and a browser's leaves out the time that its dialog is open.
  return new Promise((resolve) => {
    const timer = setTimeout(() => resolve(null), withinMs);
    attempt()
      .then(resolve, () => resolve(null))
      .finally(() => clearTimeout(timer));
  });
}
