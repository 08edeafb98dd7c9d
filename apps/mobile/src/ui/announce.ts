import { useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

/** Browsers and Android read out live regions and toasts by themselves. VoiceOver has to be told. */
export function announce(...parts: (string | undefined)[]): void {
  const text = parts.filter(Boolean).join('. ');
  if (text && Platform.OS === 'ios') AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue: true });
}

/** Goes with `aria-live`: says a text when it appears and whenever it changes. */
export function useAnnouncement(text: string | undefined): void {
  useEffect(() => announce(text), [text]);
}
