import type { ReactNode } from 'react';
import { Heading } from './Heading';
import { Row, Stack } from './layout';
import { useTextScale } from './text-scale';

interface SectionProps {
  title: string;
  description?: string;
  action?: ReactNode;
  children: ReactNode;
}

export function Section({ title, description, action, children }: SectionProps) {
  return (
    <Stack gap={8} style={{ marginTop: 8 }}>
      <Row wrap>
        <Row style={{ flexGrow: 1, flexShrink: 1, flexBasis: 120 * useTextScale() }}>
          <Heading variant="label" level={2} title={title} subtitle={description} />
        </Row>
        {action}
      </Row>
      <Stack>{children}</Stack>
    </Stack>
  );
}
