import { useEffect, useState } from 'react';

const USUAL_FONT_SIZE = 16;
const measure = () => Number.parseFloat(getComputedStyle(document.documentElement).fontSize) / USUAL_FONT_SIZE;

/** Follows the browser's font size. No event tells of a change, so a box of one rem is watched. */
export function useSystemTextScale(): number {
  const [scale, setScale] = useState(measure);
  useEffect(() => {
    const box = document.body.appendChild(document.createElement('div'));
    box.style.cssText = 'position: fixed; width: 1rem';
    const observer = new ResizeObserver(() => setScale(measure()));
    observer.observe(box);
    return () => {
      observer.disconnect();
      box.remove();
    };
  }, []);
  return scale;
}

/** react-native-web sets text in pixels, which ignore the browser's font size. */
export const SYSTEM_SCALES_TEXT = false;

/** A contrast theme, in which the browser replaces every background. */
export const FORCED_COLORS = matchMedia('(forced-colors: active)').matches;
