import { type Appearance, DEFAULT_APPEARANCE } from '@/core/appearance';
import type { Reading } from '@/core/reading';
import { formatTime } from '@/core/time';
import { faceColors } from '@/faces/colors';
import { faceScene } from '@/faces/face-scene';
import type { Size } from '@/faces/scene';

import { backdropSvg, sceneSvg } from './scene-svg';

const GUTTER = 16;
const MARGIN_SHARE = 0.07;

export interface Picture extends Size {
  svg: string;
}

export interface Sample
  extends Partial<Appearance>, Partial<Pick<Reading, 'status' | 'seconds' | 'label' | 'warning'>> {
  /** Makes it a stopwatch. */
  hundredths?: number;
  isCompact?: boolean;
}

/** One face on its backdrop. */
export function tile(sample: Sample, size: Size): Picture {
  const {
    status = 'running',
    seconds = 1500,
    label = '',
    warning,
    hundredths,
    isCompact,
    ...choices
  } = sample;
  const appearance = { ...DEFAULT_APPEARANCE, ...choices };
  const margin = Math.min(size.width, size.height) * MARGIN_SHARE;
  const scene = faceScene(
    appearance,
    { status, label, warning, time: formatTime(seconds) },
    {
      width: size.width - 2 * margin,
      height: size.height - 2 * margin,
      isSystemDark: false,
      isCompact,
      hasHundredths: hundredths !== undefined,
    },
  );
  const elapsedMs = (hundredths ?? 0) * 10;
  const smallDigits = scene.hundredths.flatMap(
    ({ digits, unitMs }) => digits[Math.floor(elapsedMs / unitMs) % 10] ?? [],
  );
  const sprites = [...scene.sprites, ...smallDigits];
  const backdrop = backdropSvg(faceColors(appearance, { isSystemDark: false }), size, margin);
  return { ...size, svg: backdrop + moved(sceneSvg({ ...scene, sprites }), margin, margin) };
}

export function beside(pictures: Picture[]): Picture {
  return pictures.reduce((left, right) => ({
    svg: left.svg + moved(right.svg, left.width + GUTTER, 0),
    width: left.width + GUTTER + right.width,
    height: Math.max(left.height, right.height),
  }));
}

export function stacked(pictures: Picture[]): Picture {
  return pictures.reduce((top, bottom) => ({
    svg: top.svg + moved(bottom.svg, 0, top.height + GUTTER),
    width: Math.max(top.width, bottom.width),
    height: top.height + GUTTER + bottom.height,
  }));
}

function moved(svg: string, x: number, y: number): string {
  return `<g transform="translate(${x} ${y})">${svg}</g>`;
}
