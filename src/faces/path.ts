import type { Box } from './scene';

// Paths here write an absolute point as `x,y`, and relative steps with spaces only. That is all
// that `mapPoints` needs to move, mirror or slant one.

export function mapPoints(path: string, map: (x: number, y: number) => [number, number]): string {
  return path.replace(/(-?[\d.]+),(-?[\d.]+)/g, (_, x: string, y: string) =>
    map(Number(x), Number(y)).map(toHundredths).join(),
  );
}

export function move(path: string, right: number, down = 0): string {
  return mapPoints(path, (x, y) => [x + right, y + down]);
}

export function rectangle(
  x: number,
  y: number,
  width: number,
  height: number,
  cornerRadius = 0,
): string {
  const radius = toHundredths(cornerRadius);
  const across = toHundredths(width - 2 * radius);
  const down = toHundredths(height - 2 * radius);
  const corner = (right: number, below: number): string =>
    radius ? `a${radius} ${radius} 0 0 1 ${right * radius} ${below * radius}` : '';
  return (
    `M${toHundredths(x + radius)},${toHundredths(y)}h${across}${corner(1, 1)}v${down}${corner(-1, 1)}` +
    `h${-across}${corner(-1, -1)}v${-down}${corner(1, -1)}Z`
  );
}

export function outline({ x, y, width, height }: Box, radius: number): string {
  return rectangle(x, y, width, height, radius);
}

export function grow({ x, y, width, height }: Box, across: number, down = across): Box {
  return { x: x - across, y: y - down, width: width + 2 * across, height: height + 2 * down };
}

/** One path of what `draw` gives at every `step` along a length. */
export function repeat(length: number, step: number, draw: (offset: number) => string): string {
  const count = Math.round(length / step);
  return Array.from({ length: count }, (_, index) => draw(index * step)).join('');
}

function toHundredths(value: number): number {
  return Math.round(value * 100) / 100;
}
