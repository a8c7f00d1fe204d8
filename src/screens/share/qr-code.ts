import { encode } from 'uqr';

/** What fits version 25, of 117 × 117 modules. A finer code is hard to scan from a small phone. */
const MAX_LINK_LENGTH = 1273;
/** A longer link skips to version 24, because jsQR and the scanners built on it can't read 23. */
const LONGEST_LINK_OF_VERSION_22 = 1003;
/** The white margin that the QR standard asks for, in modules. */
const QUIET_ZONE = 4;

export interface QrCode {
  /** The width and the height in modules, with the quiet zone. */
  size: number;
  /** The dark modules, as an SVG path. */
  path: string;
}

/** Gives nothing for a link that is too long to scan. */
export function qrCode(link: string): QrCode | undefined {
  if (link.length > MAX_LINK_LENGTH) return undefined;
  const minVersion = link.length > LONGEST_LINK_OF_VERSION_22 ? 24 : 1;
  const { data, size } = encode(link, { ecc: 'L', border: QUIET_ZONE, minVersion });
  const squares = data.flatMap((row, y) =>
    row.map((isDark, x) => (isDark ? `M${x} ${y}h1v1h-1z` : '')),
  );
  return { size, path: squares.join('') };
}

/** The largest width that fits, in points, at which each module is a whole number of pixels. */
export function wholePixelWidth(
  { size }: QrCode,
  maxWidth: number,
  pixelsPerPoint: number,
): number {
  const pixelsPerModule = Math.floor((maxWidth * pixelsPerPoint) / size);
  return (size * pixelsPerModule) / pixelsPerPoint;
}
