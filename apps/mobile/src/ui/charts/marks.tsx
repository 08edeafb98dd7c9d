import { Path, Rect } from 'react-native-svg';
import { type Palette, tint } from '../theme';
import type { Band } from './timeline';

interface Box {
  x?: number;
  y?: number;
  width: number;
  height: number;
  colors: Palette;
}

const HATCH_PITCH = 4;

/** Diagonals that are cut to their box by arithmetic, since an SVG pattern needs an id that is unique in the page. */
function hatching(x: number, y: number, width: number, height: number): string {
  let path = '';
  for (let offset = HATCH_PITCH / 2; offset < width + height; offset += HATCH_PITCH) {
    const [down, across] = [Math.min(offset, height), Math.min(offset, width)];
    path += `M${x + offset - down} ${y + down}L${x + across} ${y + offset - across}`;
  }
  return path;
}

export function BandMark({ kind, x = 0, y = 0, width, height, colors }: Box & { kind: Band['kind'] }) {
  const box = { x, y, width, height };
  if (kind === 'work') return <Rect {...box} fill={colors.success} />;
  if (kind === 'unclosed') {
    return (
      <>
        <Path
          d={`M${x} ${y + height / 2}h${width}`}
          stroke={tint(colors.error, 0.55)}
          strokeWidth={height}
          strokeDasharray="3 3"
        />
        <Rect {...box} width={3} fill={colors.error} />
      </>
    );
  }
  return (
    <>
      <Rect {...box} fill={tint(colors.caution, 0.14)} />
      <Path d={hatching(x, y, width, height)} stroke={colors.caution} strokeWidth={1.2} />
    </>
  );
}

export function Bracket({ x = 0, y = 0, width, height, colors }: Box) {
  return (
    <Path
      d={`M${x + 0.75} ${y + height}V${y + 0.75}h${width - 1.5}V${y + height}`}
      fill="none"
      stroke={colors.muted}
      strokeWidth={1.5}
    />
  );
}
