import type { Point } from './projection';

const HEAD_WIDTH = 22;
/** The angle at which two heads on one tip just clear each other. */
const CLEAR_DEGREES = 66;

/** How far each pin leans, in degrees, so that those on one spot fan out around it and every number shows. */
export function leansOf(tips: readonly Point[]): number[] {
  const spots: { at: Point; pins: number[] }[] = [];
  for (const [pin, tip] of tips.entries()) {
    const spot = spots.find(({ at }) => Math.hypot(at.x - tip.x, at.y - tip.y) < HEAD_WIDTH);
    if (spot) spot.pins.push(pin);
    else spots.push({ at: tip, pins: [pin] });
  }
  const leans = tips.map(() => 0);
  for (const { pins } of spots) {
    const step = Math.min(CLEAR_DEGREES, 360 / pins.length);
    // The leftmost leans left, or two that stand a little apart would lean into each other.
    pins.sort((a, b) => (tips[a]?.x ?? 0) - (tips[b]?.x ?? 0));
    for (const [place, pin] of pins.entries()) leans[pin] = (place - (pins.length - 1) / 2) * step;
  }
  return leans;
}
