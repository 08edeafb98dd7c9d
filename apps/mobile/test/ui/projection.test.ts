import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { fitCamera, fromScreen, metresPerPoint, project, scaleBar, tilesInView, toScreen } from '@/ui/map/projection';

const view = { width: 328, height: 260 };
const degrees = (limit) => fc.integer({ min: -limit * 1e5, max: limit * 1e5 }).map((value) => value / 1e5);
const place = fc.record({ lat: degrees(75), lng: degrees(179) });
const seeded = { seed: 1 };

test('a tap gives back the place that was drawn there', () => {
  const property = fc.property(place, fc.integer({ min: 1, max: 19 }), (centre, zoom) => {
    const camera = { ...project(centre), zoom };
    const drawn = toScreen(fromScreen({ x: 40, y: 120 }, camera, view), camera, view);
    expect(drawn.x).toBeCloseTo(40, 3);
    expect(drawn.y).toBeCloseTo(120, 3);
  });
  fc.assert(property, seeded);
});

test('a fence and a pin near it are both shown whole', () => {
  const property = fc.property(place, fc.integer({ min: 50, max: 2000 }), degrees(1), (centre, radiusM, away) => {
    const circles = [
      { ...centre, radiusM },
      { lat: centre.lat + away, lng: centre.lng - away, radiusM: 30 },
    ];
    const camera = fitCamera(circles, view);
    for (const circle of circles) {
      const { x, y } = toScreen(circle, camera, view);
      const margin = Math.min(x, y, view.width - x, view.height - y);
      expect(margin).toBeGreaterThan(circle.radiusM / metresPerPoint(circle.lat, camera.zoom));
    }
  });
  fc.assert(property, seeded);
});

test('places on both sides of the date line are neighbours', () => {
  const camera = fitCamera(
    [179.999, -179.999].map((lng) => ({ lat: -16.8, lng, radiusM: 0 })),
    view,
  );
  expect(camera.zoom).toBeGreaterThan(16);
});

test('the scale bar measures what is drawn', () => {
  const camera = { ...project({ lat: 60, lng: 10 }), zoom: 16 };
  const { metres, length } = scaleBar(camera, 96);
  const east = fromScreen({ x: view.width / 2 + length, y: view.height / 2 }, camera, view);
  expect(metres).toBe(100);
  // At 60° a degree of longitude is half the equator's 111,319 m.
  expect((east.lng - 10) * 55_659.5).toBeCloseTo(100, 1);
});

test.each([
  [256, '10/511/340'],
  [512, '9/255/170'],
])('the %i-point tile under London is %s', (size, uri) => {
  const camera = { ...project({ lat: 51.5074, lng: -0.1278 }), zoom: 10 };
  const tiles = tilesInView({ url: '{z}/{x}/{y}', size, attribution: '' }, camera, { width: 2, height: 2 });
  expect(tiles.map((tile) => tile.uri)).toEqual([uri]);
});
