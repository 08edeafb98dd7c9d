import { useWindowDimensions } from 'react-native';

export const useSystemTextScale = (): number => useWindowDimensions().fontScale;

/** Phones enlarge text by themselves. */
export const SYSTEM_SCALES_TEXT: boolean = true;

export const FORCED_COLORS: boolean = false;
