export interface Place {
  lat: number;
  lng: number;
}

export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

/** The centre of the view in Web Mercator, where the world is the unit square, and a zoom that need not be whole. */
export interface Camera extends Point {
  zoom: number;
}

export interface TileSource {
  /** With `{z}`, `{x}` and `{y}`. */
  url: string;
  size: 256 | 512;
  attribution: string;
}

const EQUATOR_M = 40_075_016.686;
const MAX_LATITUDE = 85.0511;
const ZOOM = { min: 1, max: 19, closestFit: 17.5 };
const FIT_MARGIN = 36;
const RADIANS = Math.PI / 180;

const clamp = (value: number, min: number, max: number) => Math.min(max, Math.max(min, value));
const worldSize = (zoom: number) => 256 * 2 ** zoom;
/** The short way round, so that places on both sides of the date line are neighbours. */
const wrapped = (distance: number) => distance - Math.round(distance);

export function project({ lat, lng }: Place): Point {
  const latitude = clamp(lat, -MAX_LATITUDE, MAX_LATITUDE) * RADIANS;
  return { x: lng / 360 + 0.5, y: 0.5 - Math.asinh(Math.tan(latitude)) / (2 * Math.PI) };
}

function unproject({ x, y }: Point): Place {
  return { lat: Math.atan(Math.sinh((0.5 - y) * 2 * Math.PI)) / RADIANS, lng: wrapped(x - 0.5) * 360 };
}

export function metresPerPoint(lat: number, zoom: number): number {
  return (EQUATOR_M * Math.cos(clamp(lat, -MAX_LATITUDE, MAX_LATITUDE) * RADIANS)) / worldSize(zoom);
}

export function toScreen(place: Place, camera: Camera, { width, height }: Size): Point {
  const { x, y } = project(place);
  const world = worldSize(camera.zoom);
  return { x: width / 2 + wrapped(x - camera.x) * world, y: height / 2 + (y - camera.y) * world };
}

/** The camera after the map is dragged by some points. */
export function panned({ x, y, zoom }: Camera, by: Point): Camera {
  return { x: x - by.x / worldSize(zoom), y: clamp(y - by.y / worldSize(zoom), 0, 1), zoom };
}

export const zoomed = (camera: Camera, by: number): Camera => ({
  ...camera,
  zoom: clamp(camera.zoom + by, ZOOM.min, ZOOM.max),
});

export function fromScreen({ x, y }: Point, camera: Camera, { width, height }: Size): Place {
  return unproject(panned(camera, { x: width / 2 - x, y: height / 2 - y }));
}

/** The closest camera that shows every circle whole. */
export function fitCamera(circles: readonly (Place & { radiusM: number })[], { width, height }: Size): Camera {
  const [first] = circles;
  if (!first) return { x: 0.5, y: 0.4, zoom: ZOOM.min };
  const origin = project(first).x;
  const corners = circles.flatMap((circle) => {
    const { x, y } = project(circle);
    const reach = circle.radiusM / metresPerPoint(circle.lat, 0) / worldSize(0);
    return [-reach, reach].map((by) => ({ x: origin + wrapped(x - origin) + by, y: y + by }));
  });

  const along = (axis: keyof Point, room: number) => {
    const values = corners.map((corner) => corner[axis]);
    const [least, most] = [Math.min(...values), Math.max(...values)];
    return {
      middle: (least + most) / 2,
      zoom: Math.log2(Math.max(1, room - 2 * FIT_MARGIN) / ((most - least) * worldSize(0))),
    };
  };
  const [across, down] = [along('x', width), along('y', height)];
  return { x: across.middle, y: down.middle, zoom: clamp(Math.min(across.zoom, down.zoom), 0, ZOOM.closestFit) };
}

/** The longest round distance that fits in `room` points. */
export function scaleBar(camera: Camera, room: number): { metres: number; length: number } {
  const scale = metresPerPoint(unproject(camera).lat, camera.zoom);
  const magnitude = 10 ** Math.floor(Math.log10(room * scale));
  const metres = magnitude * ([5, 2].find((factor) => factor * magnitude <= room * scale) ?? 1);
  return { metres, length: metres / scale };
}

/** The tiles that cover the view, with their edges on whole points so that no seams show. */
export function tilesInView(source: TileSource, camera: Camera, { width, height }: Size) {
  const z = Math.max(0, Math.round(camera.zoom - Math.log2(source.size / 256)));
  const count = 2 ** z;
  const world = worldSize(camera.zoom);
  const side = world / count;
  const [left, top] = [camera.x * world - width / 2, camera.y * world - height / 2];
  const span = (index: number, from: number) => {
    const start = Math.round(index * side - from);
    return [start, Math.round((index + 1) * side - from) - start] as const;
  };

  const tiles = [];
  for (let row = Math.max(0, Math.floor(top / side)); row < count && row * side < top + height; row++) {
    for (let column = Math.floor(left / side); column * side < left + width; column++) {
      const x = ((column % count) + count) % count;
      const uri = source.url.replace('{z}', String(z)).replace('{x}', String(x)).replace('{y}', String(row));
      const [across, down] = [span(column, left), span(row, top)];
      tiles.push({
        key: `${z}/${column}/${row}`,
        uri,
        box: { left: across[0], top: down[0], width: across[1], height: down[1] },
      });
    }
  }
  return tiles;
}
