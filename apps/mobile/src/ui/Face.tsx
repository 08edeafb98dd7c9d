import { Children, Fragment, isValidElement } from 'react';
import { Divider, Stack, type StackProps } from './layout';
import { radius, useTheme } from './theme';

/** A card. With `rows` it has no padding, and hairlines divide its children. */
export function Face({ rows, style, children, ...props }: StackProps & { rows?: boolean }) {
  const { colors } = useTheme();
  return (
    <Stack
      padding={rows ? 0 : 16}
      gap={rows ? 0 : 12}
      {...props}
      style={[
        {
          backgroundColor: colors.face,
          borderWidth: 1,
          borderColor: colors.line,
          borderRadius: radius.face,
          overflow: 'hidden',
        },
        style,
      ]}
    >
      {rows
        ? Children.toArray(children)
            .filter(isValidElement)
            .map((child, index) => (
              <Fragment key={child.key}>
                {index > 0 && <Divider />}
                {child}
              </Fragment>
            ))
        : children}
    </Stack>
  );
}
