import { useWindowDimensions } from 'react-native';
import { size } from '@/shared/theme/tokens';

export interface Layout {
  width: number;
  height: number;
  /** Panes fit side by side. */
  wide: boolean;
  /** A phone held sideways. */
  short: boolean;
  /** A small phone, held upright. */
  compact: boolean;
  /** The width of a column beside the main pane, such as the cart. */
  sideWidth: number;
}

export function useLayout(): Layout {
  const { width, height } = useWindowDimensions();
  const short = height < size.short && width >= size.form;
  return {
    width,
    height,
    wide: width >= size.wide,
    short,
    compact: height < size.compact && !short,
    sideWidth: Math.round(Math.min(420, Math.max(300, width * 0.3))),
  };
}
