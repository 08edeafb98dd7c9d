import { createContext, use } from 'react';
import { SYSTEM_SCALES_TEXT } from './display';

export const MAX_TEXT_SCALE = 2;
/** From here on, things that sit side by side no longer fit a phone. */
export const LARGE_TEXT_SCALE = 1.3;

export const TextScaleContext = createContext(1);

/** How much the reader has enlarged text, from 1 to 2. Any size that holds text is multiplied by it. */
export const useTextScale = (): number => use(TextScaleContext);

export const useIsLargeText = (): boolean => useTextScale() >= LARGE_TEXT_SCALE;

/** What a font size must be multiplied by in a style, for the text to appear at a scale. */
export const fontFactor = (scale: number): number => (SYSTEM_SCALES_TEXT ? 1 : scale);
