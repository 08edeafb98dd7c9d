import type { ReactNode } from 'react';
import { Row, Stack } from './layout';
import { Text } from './Text';

interface SectionProps {
  title: string;
  description?: string;
  action?: ReactNode;
  children: ReactNode;
}

export function Section({ title, description, action, children }: SectionProps) {
  return (
    <Stack gap={8} style={{ marginTop: 8 }}>
      <Row>
        <Stack grow gap={4}>
          <Text variant="label" role="heading" aria-level={2}>
            {title}
          </Text>
          {description ? (
            <Text variant="small" tone="muted">
              {description}
            </Text>
          ) : null}
        </Stack>
        {action}
      </Row>
      <Stack>{children}</Stack>
    </Stack>
  );
}
