import type { ReactNode } from 'react';
import Svg, { Path, Rect } from 'react-native-svg';
import { MARK } from '@/shared/theme/mark';
import { light } from '@/shared/theme/tokens';

export function Logo({ size }: { size: number }): ReactNode {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 100 100">
      <Rect width={100} height={100} rx={22} fill={light.colors.primaryFill} />
      {MARK.map(path => (
        <Path key={path.d} {...path} />
      ))}
    </Svg>
  );
}
