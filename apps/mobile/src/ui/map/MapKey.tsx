import { useFormat, useTranslation } from '@/i18n';
import { Row, Stack } from '../layout';
import { Text } from '../Text';
import type { MapFence, MapPin } from './MapDrawing';
import type { Place } from './projection';

/** Everything on the map as text, which is all that a screen reader has. */
export function MapKey({ pins, fences }: { pins: readonly MapPin[]; fences: readonly MapFence[] }) {
  const { t } = useTranslation();
  const format = useFormat();
  const coordinates = ({ lat, lng }: Place) => format.position({ lat, lng });
  const lines = [
    ...pins.map((pin, index) => ({
      name: `${index + 1}. ${pin.label}`,
      tone: pin.tone ?? 'action',
      place: coordinates(pin),
      reach: pin.accuracyM ? t('map.accuracy', { distance: format.distance(pin.accuracyM) }) : '',
    })),
    ...fences.map((fence) => ({
      name: fence.label ?? t('map.fence'),
      tone: 'text' as const,
      place: coordinates(fence),
      reach: t('map.radius', { distance: format.distance(fence.radiusM) }),
    })),
  ];
  return (
    <Stack gap={4}>
      {lines.map(({ name, tone, place, reach }) => (
        <Row key={name + place} wrap gap={0} justify="space-between" style={{ columnGap: 12 }}>
          <Text variant="small" strong tone={tone}>
            {name}{' '}
            <Text variant="small" tone="muted">
              {reach}
            </Text>
          </Text>
          <Text selectable variant="small" mono tone="muted">
            {place}
          </Text>
        </Row>
      ))}
    </Stack>
  );
}
