import { expect, test, vi } from 'vitest';
import { mix, palettes } from '@/ui/theme';

vi.mock('react-native', () => ({}));

function luminance(color) {
  const [r, g, b] = [1, 3, 5]
    .map((at) => Number.parseInt(color.slice(at, at + 2), 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * r + 0.7152 * g + 0.0722 * b;
}

function contrast(first, second) {
  const [darker, lighter] = [luminance(first), luminance(second)].sort((a, b) => a - b);
  return (lighter + 0.05) / (darker + 0.05);
}

test.each(Object.entries(palettes))('text and outlines can be read in the %s palette', (_name, colors) => {
  for (const ground of [colors.ground, colors.face]) {
    expect(contrast(colors.edge, ground)).toBeGreaterThanOrEqual(3);
    for (const tone of ['text', 'muted', 'action', 'success', 'caution', 'error', 'overtime']) {
      const onBadge = mix(ground, colors[tone], 0.08);
      for (const behind of [ground, onBadge, colors.onTone])
        expect(contrast(colors[tone], behind), tone).toBeGreaterThanOrEqual(4.5);
    }
  }
});
