import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

/** A view's measured width, which is 0 until its first layout. */
export function useWidth(): [number, (event: LayoutChangeEvent) => void] {
  const [width, setWidth] = useState(0);
  // A screen that is covered by another measures 0 in browsers, and should keep its shape.
  return [width, ({ nativeEvent: { layout } }) => setWidth((last) => layout.width || last)];
}
