import { useState } from 'react';
import { useCompetingGestures, usePanGesture, usePinchGesture, useTapGesture } from 'react-native-gesture-handler';
import {
  type Camera,
  fitCamera,
  fromScreen,
  type Place,
  type Point,
  panned,
  type Size,
  toScreen,
  zoomed,
} from './projection';

type Circle = Place & { radiusM: number };

/** Six decimals are about 10 cm. */
const rounded = (degrees: number) => Number(degrees.toFixed(6));

/** The camera fits the circles until a person moves it, and again when a circle is moved out of view. */
export function useCamera(
  circles: readonly Circle[],
  view: Size,
  onPick: ((lat: number, lng: number) => void) | undefined,
) {
  const [moved, setMoved] = useState<Camera | null>(null);
  const camera = moved ?? fitCamera(circles, view);
  const move = (change: (from: Camera) => Camera) => setMoved((last) => change(last ?? camera));
  const pan = (by: Point) => move((from) => panned(from, by));

  const places = circles.map(({ lat, lng }) => `${lat},${lng}`);
  const [known, setKnown] = useState(places);
  if (known.join() !== places.join()) {
    setKnown(places);
    const added = circles.filter((_, index) => !known.includes(places[index] ?? ''));
    const hidden = ({ x, y }: Point) => x < 0 || y < 0 || x > view.width || y > view.height;
    if (known.length === 0 || added.some((circle) => hidden(toScreen(circle, camera, view)))) setMoved(null);
  }

  function pickAt(point: Point) {
    const { lat, lng } = fromScreen(point, camera, view);
    setMoved(camera);
    onPick?.(rounded(lat), rounded(lng));
  }

  const enabled = onPick !== undefined;
  const gesture = useCompetingGestures(
    usePinchGesture({
      enabled,
      disableReanimated: true,
      onUpdate: ({ scaleChange }) => move((from) => zoomed(from, Math.log2(scaleChange))),
    }),
    usePanGesture({
      enabled,
      disableReanimated: true,
      maxPointers: 1,
      minDistance: 4,
      onUpdate: ({ changeX, changeY }) => pan({ x: changeX, y: changeY }),
    }),
    useTapGesture({ enabled, disableReanimated: true, onActivate: pickAt }),
  );

  return {
    camera,
    gesture,
    pan,
    zoom: (by: number) => move((from) => zoomed(from, by)),
    refit: () => setMoved(null),
    pickCentre: () => pickAt({ x: view.width / 2, y: view.height / 2 }),
  };
}
