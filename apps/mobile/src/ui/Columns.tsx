import { Children, isValidElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { Row } from './layout';
import { useTextScale } from './text-scale';

/** Equal columns that wrap onto new lines where each would be narrower than `minWidth`. */
export function Columns({
  minWidth = 140,
  gap = 12,
  children,
}: {
  minWidth?: number;
  gap?: number;
  children: ReactNode;
}) {
  const flexBasis = minWidth * useTextScale();
  return (
    <Row wrap gap={gap} align="flex-start">
      {Children.toArray(children)
        .filter(isValidElement)
        .map((child) => (
          <View key={child.key} style={{ flexGrow: 1, flexShrink: 1, flexBasis }}>
            {child}
          </View>
        ))}
    </Row>
  );
}
