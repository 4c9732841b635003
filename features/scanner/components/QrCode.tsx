import { useMemo, type ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { qrDrawing } from '../qr';

/** Black on white in the dark theme too, since many readers refuse an inverted code. */
export function QrCode({ value, label, size = 200 }: { value: string; label: string; size?: number }): ReactNode {
  const { viewBox, path } = useMemo(() => qrDrawing(value), [value]);
  return (
    <View accessible role="img" aria-label={label}>
      <Svg width={size} height={size} viewBox={viewBox}>
        <Rect width="100%" height="100%" rx={1} fill="white" />
        <Path d={path} fill="black" />
      </Svg>
    </View>
  );
}
