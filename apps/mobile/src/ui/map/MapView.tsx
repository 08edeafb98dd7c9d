import { distanceM } from '@timekeeping/rules';
import { useId, useState } from 'react';
import { Image, Platform, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useTranslation } from '@/i18n';
import { IconButton } from '../IconButton';
import { mapKeys } from '../keyboard/keys';
import { Stack } from '../layout';
import { Text } from '../Text';
import { PaletteContext, palettes, radius, tint, useTheme } from '../theme';
import { useWidth } from '../useWidth';
import { MapDrawing, type MapFence, type MapPin } from './MapDrawing';
import { MapKey } from './MapKey';
import { type TileSource, tilesInView } from './projection';
import { useCamera } from './useCamera';

interface MapViewProps {
  pins?: readonly MapPin[];
  fences?: readonly MapFence[];
  /** Null draws on a grid, and tells no one else where the pins are. */
  tiles: TileSource | null;
  /** Makes the map movable, and reports where it is tapped. */
  onPick?: (lat: number, lng: number) => void;
  height?: number;
}

/** The fence that each pin is deepest in or closest to. Framing a branch's far sites too would shrink all to dots. */
function fencesNear(pins: readonly MapPin[], fences: readonly MapFence[]): readonly MapFence[] {
  if (pins.length === 0 || fences.length === 0) return fences;
  const gap = (pin: MapPin, fence: MapFence) => distanceM(pin, fence) - fence.radiusM;
  return [...new Set(pins.map((pin) => fences.reduce((a, b) => (gap(pin, b) < gap(pin, a) ? b : a))))];
}

export function MapView({ pins = [], fences = [], tiles, onPick, height = 260 }: MapViewProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [width, onLayout] = useWidth();
  const [failed, setFailed] = useState<ReadonlySet<string>>(new Set());
  const keysId = useId();
  const view = { width, height };
  const framed = fencesNear(pins, fences);
  const circles = [...framed, ...pins.map((pin) => ({ ...pin, radiusM: pin.accuracyM ?? 0 }))];
  const { camera, gesture, pan, zoom, refit, pickCentre } = useCamera(circles, view, onPick);

  const wanted = tiles && width > 0 ? tilesInView(tiles, camera, view) : [];
  const images = wanted.filter(({ uri }) => !failed.has(uri));
  const streets = images.length > 0;

  return (
    <Stack gap={8}>
      <View style={[styles.frame, { borderColor: colors.line, backgroundColor: colors.ground }]}>
        {/* Street maps are light in both themes, so what is drawn on them is too. */}
        <PaletteContext value={streets ? palettes.light : colors}>
          <GestureDetector gesture={gesture} touchAction={onPick ? 'none' : 'auto'}>
            <View
              accessible
              role="img"
              aria-label={t('map.label')}
              {...(onPick && { ...mapKeys({ pan, zoom, pickCentre }), 'aria-describedby': keysId })}
              onLayout={onLayout}
              style={{ height }}
            >
              {images.map(({ key, uri, box }) => (
                <Image
                  key={key}
                  source={{ uri }}
                  fadeDuration={0}
                  onError={() => setFailed((last) => new Set(last).add(uri))}
                  style={[styles.tile, box]}
                />
              ))}
              {width > 0 && (
                <MapDrawing
                  pins={pins}
                  fences={fences}
                  camera={camera}
                  view={view}
                  grid={!streets}
                  crosshair={onPick !== undefined}
                />
              )}
            </View>
          </GestureDetector>
          {streets && (
            <Text variant="caption" maxFontSizeMultiplier={1.3} style={styles.attribution}>
              {tiles?.attribution}
            </Text>
          )}
          {onPick && (
            <Stack gap={4} style={styles.controls}>
              <IconButton outlined icon="plus" label={t('map.zoomIn')} onPress={() => zoom(1)} />
              <IconButton outlined icon="minus" label={t('map.zoomOut')} onPress={() => zoom(-1)} />
              <IconButton outlined icon="fit" label={t('map.fit')} onPress={refit} />
              <IconButton outlined icon="pin" label={t('map.pickCentre')} onPress={pickCentre} />
            </Stack>
          )}
        </PaletteContext>
      </View>
      {wanted.length > 0 && !streets && (
        <Text variant="small" tone="muted">
          {t('map.tilesFailed')}
        </Text>
      )}
      {onPick && Platform.OS === 'web' && (
        <Text id={keysId} variant="caption" tone="muted">
          {t('map.keys')}
        </Text>
      )}
      <MapKey pins={pins} fences={framed} />
    </Stack>
  );
}

const styles = StyleSheet.create({
  frame: { borderWidth: 1, borderRadius: radius.face, overflow: 'hidden' },
  tile: { position: 'absolute' },
  controls: { position: 'absolute', top: 8, right: 8 },
  attribution: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    maxWidth: '62%',
    paddingHorizontal: 6,
    paddingVertical: 2,
    backgroundColor: tint(palettes.light.face, 0.85),
  },
});
