import { Redirect, useLocalSearchParams, useUnstableGlobalHref } from 'expo-router';
import { useState } from 'react';

/** Goes to a screen that must come first, and tells it which page was wanted. */
export function Detour({ to }: { to: '/sign-in' | '/workspaces' }) {
  const [wanted] = useState(useUnstableGlobalHref());
  return <Redirect href={{ pathname: to, params: wanted === '/' ? {} : { next: wanted } }} />;
}

/** The page that a detour leads back to. Anyone can write `next` into a link, so only this app's paths count. */
export function useWantedPage(): string {
  const { next } = useLocalSearchParams();
  return typeof next === 'string' && /^\/\w/.test(next) ? next : '/';
}
