// biome-ignore-all lint/correctness/noReactNativeRawText: these are a browser's own elements
import type { CSSProperties } from 'react';
import { useFormat, useTranslation } from '@/i18n';
import { twoDigits } from '@/i18n/format';
import type { MomentInputProps } from './moment';

const upTo = (length: number) => Array.from({ length }, (_, index) => index);
const SELECT: CSSProperties = { appearance: 'none', border: 0, background: 'none', color: 'inherit', font: 'inherit' };

/** A browser's own time field cannot be told to show 12 or 24 hours, so this stands in where the user has chosen. */
export function ClockSelects({ aria, value, onChange, disabled, style }: MomentInputProps & { style: CSSProperties }) {
  const { t } = useTranslation();
  const { uses24Hours } = useFormat();
  const [hour = 0, minute = 0] = value ? value.split(':').map(Number) : [];
  const half = uses24Hours ? 0 : hour - (hour % 12);
  const set = (hours: number, minutes: number) => onChange(`${twoDigits(hours)}:${twoDigits(minutes)}`);

  const select = (part: 'hours' | 'minutes' | 'half', chosen: number, texts: string[], pick: (at: number) => void) => (
    <select
      {...aria}
      aria-label={t(`form.${part}Of`, { label: aria['aria-label'] })}
      value={value ? chosen : ''}
      disabled={disabled}
      onChange={(event) => pick(Number(event.target.value))}
      style={{ ...SELECT, alignSelf: 'stretch', minWidth: 24, padding: 0, textAlign: 'center' }}
    >
      {!value && <option value="">--</option>}
      {texts.map((text, index) => (
        <option key={text} value={index} style={{ color: 'CanvasText', background: 'Canvas' }}>
          {text}
        </option>
      ))}
    </select>
  );

  const hours = uses24Hours ? upTo(24).map(twoDigits) : upTo(12).map((at) => String(at || 12));
  const halves = (['format.am', 'format.pm'] as const).map((key) => t(key, { time: '' }).trim());
  return (
    <div style={{ ...style, display: 'flex', alignItems: 'center', gap: 2 }}>
      {select('hours', hour - half, hours, (picked) => set(half + picked, minute))}:
      {select('minutes', minute, upTo(60).map(twoDigits), (picked) => set(hour, picked))}
      {!uses24Hours && select('half', half / 12, halves, (picked) => set(picked * 12 + (hour % 12), minute))}
    </div>
  );
}
