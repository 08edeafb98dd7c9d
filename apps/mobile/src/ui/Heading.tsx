import type { ReactNode } from 'react';
import { Stack } from './layout';
import { Text, type TextProps } from './Text';

interface HeadingProps extends Pick<TextProps, 'variant' | 'strong' | 'tone'> {
  title: string;
  subtitle?: string;
  subtitleId?: string;
  /** Its rank in the page's outline. The titles of rows and options have none. */
  level?: 1 | 2;
  children?: ReactNode;
}

/** A title over an optional muted line. It takes the room that is left in a row. */
export function Heading({ title, subtitle, subtitleId, level, children, ...look }: HeadingProps) {
  return (
    <Stack grow gap={2}>
      <Text {...look} role={level && 'heading'} aria-level={level}>
        {title}
      </Text>
      {subtitle ? (
        <Text id={subtitleId} variant="small" tone="muted">
          {subtitle}
        </Text>
      ) : null}
      {children}
    </Stack>
  );
}
