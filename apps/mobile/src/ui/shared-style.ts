import { StyleSheet, type TextStyle, type ViewStyle } from 'react-native';

/**
 * Makes the style for each set of arguments once. A browser then gets class names, which cost a fraction of what an
 * inline style does on every render. The arguments must come from a small set, since no style is ever dropped.
 */
export function sharedStyle<
  Args extends (string | number | boolean | undefined)[],
  Style extends ViewStyle | TextStyle,
>(make: (...args: Args) => Style): (...args: Args) => Style {
  const made = new Map<string, Style>();
  return (...args) => {
    const key = args.join();
    const style = made.get(key) ?? StyleSheet.create({ style: make(...args) }).style;
    made.set(key, style);
    return style;
  };
}
