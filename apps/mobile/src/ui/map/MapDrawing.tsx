import Svg, { Circle, G, Path, Text as SvgText } from 'react-native-svg';
import { useFormat } from '@/i18n';
import { fonts, type Tone, tint, useTheme } from '../theme';
import { leansOf } from './leans';
import { type Camera, metresPerPoint, type Place, type Size, scaleBar, toScreen } from './projection';

export interface MapPin extends Place {
  label: string;
  accuracyM?: number | null;
  tone?: Tone;
}

export interface MapFence extends Place {
  radiusM: number;
  label?: string;
}

interface MapDrawingProps {
  pins: readonly MapPin[];
  fences: readonly MapFence[];
  camera: Camera;
  view: Size;
  /** Squares of the scale bar's length, in place of a street map. */
  grid: boolean;
  crosshair: boolean;
}

const PIN = 'M0 0C-3 -7 -11 -12 -11 -21a11 11 0 0 1 22 0C11 -12 3 -7 0 0z';

function gridPath({ width, height }: Size, pitch: number): string {
  let path = '';
  for (let x = (width / 2) % pitch; x < width; x += pitch) path += `M${Math.round(x) + 0.5} 0v${height}`;
  for (let y = (height / 2) % pitch; y < height; y += pitch) path += `M0 ${Math.round(y) + 0.5}h${width}`;
  return path;
}

const MAX_NAME_LENGTH = 24;
/** Roughly, at the names' size. SVG text cannot be measured before it is drawn. */
const LETTER_WIDTH = 7;
const SCALE_CORNER = { width: 112, height: 38 };

/** Under its fence, and moved inside the frame where it would be cut off. A pale outline sets it off from streets. */
function FenceName({ x, y, view, name }: { x: number; y: number; view: Size; name: string | undefined }) {
  const { colors } = useTheme();
  if (!name || x < 0 || x > view.width || y > view.height + 15) return null;
  const letters = [...name];
  const shown = letters.length > MAX_NAME_LENGTH ? `${letters.slice(0, MAX_NAME_LENGTH - 1).join('')}…` : name;
  const margin = (shown.length * LETTER_WIDTH) / 2 + 4;
  const left = y > view.height - SCALE_CORNER.height ? SCALE_CORNER.width : 0;
  const text = {
    x: Math.min(Math.max(x, left + margin), view.width - margin),
    y: Math.min(y, view.height - 6),
    textAnchor: 'middle',
    fontFamily: fonts.bold,
    fontSize: 12,
  } as const;
  return (
    <G>
      <SvgText {...text} stroke={colors.face} strokeWidth={3} strokeLinejoin="round">
        {shown}
      </SvgText>
      <SvgText {...text} fill={colors.text}>
        {shown}
      </SvgText>
    </G>
  );
}

export function MapDrawing({ pins, fences, camera, view, grid, crosshair }: MapDrawingProps) {
  const { colors } = useTheme();
  const format = useFormat();
  const bar = scaleBar(camera, 96);
  const barPath = `M12 ${view.height - 18}v6h${bar.length}v-6`;
  const circle = (place: Place, radiusM: number) => {
    const { x, y } = toScreen(place, camera, view);
    return { cx: x, cy: y, r: radiusM / metresPerPoint(place.lat, camera.zoom) };
  };
  const leans = leansOf(pins.map((pin) => toScreen(pin, camera, view)));
  const drawn = pins.map((pin, index) => ({
    lean: leans[index] ?? 0,
    number: index + 1,
    color: colors[pin.tone ?? 'action'],
    at: circle(pin, pin.accuracyM ?? 0),
  }));

  return (
    <Svg {...view} style={{ position: 'absolute' }}>
      {grid && <Path d={gridPath(view, bar.length / 5)} stroke={colors.line} opacity={0.35} />}
      {grid && <Path d={gridPath(view, bar.length)} stroke={colors.line} />}
      {fences.map((fence) => (
        <G key={`${fence.lat},${fence.lng},${fence.radiusM}`}>
          <Circle
            {...circle(fence, fence.radiusM)}
            fill={tint(colors.action, 0.1)}
            stroke={colors.action}
            strokeWidth={1.5}
            strokeDasharray="6 4"
          />
          <Circle {...circle(fence, 0)} r={3} fill={colors.action} />
        </G>
      ))}
      {drawn.map(({ number, color, at }) => (
        <Circle key={number} {...at} fill={tint(color, 0.18)} stroke={color} />
      ))}
      {fences.map((fence) => {
        const { cx, cy, r } = circle(fence, fence.radiusM);
        return (
          <FenceName
            key={`${fence.lat},${fence.lng},${fence.radiusM}`}
            x={cx}
            y={cy + r + 15}
            view={view}
            name={fence.label}
          />
        );
      })}
      {drawn.map(({ number, color, at, lean }) => (
        <G key={number} transform={`translate(${at.cx} ${at.cy}) rotate(${lean})`}>
          <Path d={PIN} fill={color} stroke={colors.face} strokeWidth={1.5} />
          <SvgText
            transform={`rotate(${-lean} 0 -21)`}
            y={-16.5}
            textAnchor="middle"
            fontFamily={fonts.bold}
            fontSize={13}
            fill={colors.onTone}
          >
            {number}
          </SvgText>
        </G>
      ))}
      {crosshair && (
        <Path
          d={`M${view.width / 2} ${view.height / 2}m-14 0h9m10 0h9m-14 -14v9m0 10v9`}
          stroke={colors.text}
          strokeWidth={1.5}
        />
      )}
      {!grid && (
        <Path d={`M6 ${view.height - 38}h${Math.max(bar.length, 56) + 12}v32H6z`} fill={tint(colors.face, 0.85)} />
      )}
      <Path d={barPath} fill="none" stroke={colors.text} strokeWidth={1.5} />
      <SvgText x={16} y={view.height - 21} fontFamily={fonts.mono} fontSize={12} fill={colors.text}>
        {format.distance(bar.metres)}
      </SvgText>
    </Svg>
  );
}
