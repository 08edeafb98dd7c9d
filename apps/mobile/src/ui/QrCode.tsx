import qrcode from 'qrcode-generator';
import { useMemo } from 'react';
import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { radius } from './theme';

const QUIET_ZONE = 4;

export function drawQrCode(value: string) {
  const code = qrcode(0, 'M');
  // The library writes one byte for each character, so it is given UTF-8 bytes.
  code.addData(String.fromCharCode(...new TextEncoder().encode(value)));
  code.make();
  const count = code.getModuleCount();
  let path = '';
  for (let row = 0; row < count; row++) {
    for (let column = 0; column < count; column++) {
      if (code.isDark(row, column)) path += `M${column + QUIET_ZONE} ${row + QUIET_ZONE}h1v1h-1z`;
    }
  }
  return { path, side: count + 2 * QUIET_ZONE };
}

/** Black on white in both themes, because not every scanner reads an inverted code. */
export function QrCode({ value, label, size = 224 }: { value: string; label: string; size?: number }) {
  const { path, side } = useMemo(() => drawQrCode(value), [value]);
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={{ alignSelf: 'center', borderRadius: radius.face, overflow: 'hidden' }}
    >
      <Svg width={size} height={size} viewBox={`0 0 ${side} ${side}`}>
        <Rect width={side} height={side} fill="white" />
        <Path d={path} fill="black" />
      </Svg>
    </View>
  );
}
