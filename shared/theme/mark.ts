import { light } from './tokens';

const { onFill, accent } = light.colors;

/** Pumpside's mark on a square of 100: a pump whose hose closes a P. The icons in `assets/` are drawn from the same paths. */
export const MARK = [
  { d: 'M50 26h6a17 17 0 0 1 0 34h-6', fill: 'none', stroke: accent, strokeWidth: 10 },
  {
    d: 'M33 21h19v52H27V27a6 6 0 0 1 6-6zm1 7a1.5 1.5 0 0 0-1.5 1.5v9A1.5 1.5 0 0 0 34 40h11a1.5 1.5 0 0 0 1.5-1.5v-9A1.5 1.5 0 0 0 45 28zm5.5 19c-2.5 4-5.5 7.3-5.5 10.5a5.5 5.5 0 0 0 11 0c0-3.2-3-6.5-5.5-10.5z',
    fill: onFill,
  },
  { d: 'M25 75h29a2.5 2.5 0 0 1 0 5H25a2.5 2.5 0 0 1 0-5z', fill: onFill },
];
