import { Children, isValidElement, type ReactNode } from 'react';
import { Row, Stack, useIsWide } from '@/ui';

/** A readout's figures. With `paired` they stand in two columns on a phone, where a long one still takes a whole line. */
export function FigureRow({ paired, children }: { paired: boolean; children: ReactNode }) {
  const wide = useIsWide();
  return (
    <Row
      wrap
      gap={12}
      align="flex-start"
      style={wide ? { columnGap: 40, flexShrink: 1 } : { columnGap: paired ? 12 : 20, width: '100%' }}
    >
      {Children.toArray(children)
        .filter(isValidElement)
        .map((figure) => (
          <Stack key={figure.key} style={!wide && paired && { minWidth: '47%' }}>
            {figure}
          </Stack>
        ))}
    </Row>
  );
}
