import { Children, isValidElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { Row } from './layout';
import { useIsWide } from './theme';

/** A row of buttons, the main one last. They fill the width on phones and keep to the right on desktops. */
export function Actions({ children }: { children: ReactNode }) {
  const wide = useIsWide();
  return (
    <Row wrap justify="flex-end">
      {Children.toArray(children)
        .filter(isValidElement)
        .map((child) => (
          <View key={child.key} style={{ flexGrow: wide ? 0 : 1, minWidth: 96, maxWidth: '100%' }}>
            {child}
          </View>
        ))}
    </Row>
  );
}
