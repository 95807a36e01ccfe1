import { toQR } from 'toqr';

// toqr does not export its enum. Level M recovers 15% of a damaged code.
const ERROR_CORRECTION_LEVEL_M = 0;

/** Encodes `text` as a QR code. `path` is SVG path data for its dark modules, with no quiet zone. */
export function buildQrCode(text: string): { viewBox: string; path: string } {
  const modules = toQR(text, ERROR_CORRECTION_LEVEL_M);
  const sideLength = Math.sqrt(modules.length);
  const squares = Array.from(modules, (isDark, index) =>
    isDark ? `M${index % sideLength} ${Math.floor(index / sideLength)}h1v1h-1z` : '',
  );
  return { viewBox: `0 0 ${sideLength} ${sideLength}`, path: squares.join('') };
}
