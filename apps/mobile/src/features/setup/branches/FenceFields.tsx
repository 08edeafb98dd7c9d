import { useState } from 'react';
import * as v from 'valibot';
import { useWorkspace } from '@/data/me';
import { useFormat, useTranslation } from '@/i18n';
import { takeFix } from '@/platform/location';
import { Banner, Button, Columns, MapView, NumberField, Stack, Text, useAttempt } from '@/ui';
import { Fence, USUAL_RADIUS_M } from './fences';

interface Bound {
  value: number | undefined;
  onChange: (value: number | null) => void;
  error?: string;
}

export function FenceFields({ lat, lng, radius }: Record<'lat' | 'lng' | 'radius', Bound>) {
  const { t } = useTranslation('setup');
  const format = useFormat();
  const { tiles } = useWorkspace();
  const { run, busy, failure } = useAttempt();
  const [accuracyM, setAccuracyM] = useState(0);
  // The circle stays on the map while a radius is half typed.
  const radiusM = v.is(Fence.entries.radiusM, radius.value) ? radius.value : USUAL_RADIUS_M;
  const fence = { lat: lat.value, lng: lng.value, radiusM };

  function place(latitude: number, longitude: number, accuracy = 0) {
    lat.onChange(Number(latitude.toFixed(6)));
    lng.onChange(Number(longitude.toFixed(6)));
    setAccuracyM(accuracy);
  }

  async function placeHere() {
    const fix = await takeFix();
    if (!fix) throw new Error(t('fence.noFix'));
    place(fix.lat, fix.lng, fix.accuracyM ?? 0);
  }

  return (
    <>
      <Stack gap={6}>
        <Button icon="locate" label={t('fence.here')} busy={busy} onPress={() => run(placeHere)} />
        <Text variant="small" tone="muted">
          {t(tiles ? 'fence.tap' : 'fence.noStreets')}
        </Text>
      </Stack>
      {failure && <Banner kind="error" message={failure} />}
      {accuracyM > radiusM && (
        <Banner kind="caution" message={t('fence.vague', { accuracy: format.distance(accuracyM) })} />
      )}
      {/* A blank grid of the whole world has nothing to aim at. */}
      {(tiles || v.is(Fence, fence)) && (
        <MapView
          tiles={tiles}
          height={220}
          onPick={place}
          fences={v.is(Fence, fence) ? [{ ...fence, label: t('fence.new') }] : []}
        />
      )}
      <NumberField {...radius} label={t('fence.radius')} hint={t('fence.radiusHint')} unit={t('fence.metres')} />
      <Columns minWidth={120}>
        <NumberField {...lat} kind="signed" label={t('fence.lat')} />
        <NumberField {...lng} kind="signed" label={t('fence.lng')} />
      </Columns>
    </>
  );
}
