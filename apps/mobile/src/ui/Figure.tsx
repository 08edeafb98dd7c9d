import { Lamp, type LampState } from './Lamp';
import { Row, Stack } from './layout';
import { Text } from './Text';
import type { Tone } from './theme';

interface FigureProps {
  label: string;
  value: string | number;
  tone?: Tone;
  lamp?: LampState;
  detail?: string;
}

export function Figure({ label, value, tone, lamp, detail }: FigureProps) {
  return (
    <Stack
      gap={4}
      accessible
      role="group"
      aria-label={[label, value, detail].filter((part) => part !== undefined).join(' ')}
    >
      <Row gap={6}>
        {lamp && <Lamp state={lamp} size={12} bare />}
        <Text variant="label">{label}</Text>
      </Row>
      <Text variant="figure" tone={tone}>
        {value}
      </Text>
      {detail ? (
        <Text variant="small" tone="muted">
          {detail}
        </Text>
      ) : null}
    </Stack>
  );
}
