import type { ReactNode } from 'react';
import Svg from 'react-native-svg';
import { Row } from '../layout';
import { Text } from '../Text';

export const SWATCH = { width: 14, height: 10 };

export function Legend({ entries }: { entries: readonly { label: string; swatch: ReactNode }[] }) {
  return (
    <Row wrap aria-hidden gap={0} style={{ columnGap: 16 }}>
      {entries.map(({ label, swatch }) => (
        <Row key={label} gap={6}>
          <Svg {...SWATCH}>{swatch}</Svg>
          <Text variant="caption" tone="muted">
            {label}
          </Text>
        </Row>
      ))}
    </Row>
  );
}
