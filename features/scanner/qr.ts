import { create } from 'qrcode';

/** The blank border that readers need, in modules. */
const QUIET_ZONE = 4;

/** A QR code's dark modules as one SVG path. */
export function qrDrawing(value: string): { viewBox: string; path: string } {
  const { size, data } = create(value).modules;
  const squares = Array.from(data, (dark, index) =>
    dark ? `M${QUIET_ZONE + (index % size)} ${QUIET_ZONE + Math.floor(index / size)}h1v1h-1z` : ''
  );
  const side = size + 2 * QUIET_ZONE;
  return { viewBox: `0 0 ${side} ${side}`, path: squares.join('') };
}

/** For a printed page. It fills the width that it is given. */
export function qrSvg(value: string): string {
  const { viewBox, path } = qrDrawing(value);
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${viewBox}" shape-rendering="crispEdges"><path d="${path}"/></svg>`;
}
