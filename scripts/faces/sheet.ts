import { type Appearance, DEFAULT_APPEARANCE } from '@/core/appearance';
import type { Reading } from '@/core/reading';
import { formatTime } from '@/core/time';
import { faceColors } from '@/faces/colors';
import { faceScene } from '@/faces/face-scene';
import { hundredthsAt, type Size } from '@/faces/scene';

import { backdropSvg, sceneSvg } from './svg';

const GUTTER = 16;
const MARGIN_SHARE = 0.07;

export interface Picture extends Size {
  svg: string;
}

export interface Sample
  extends Partial<Appearance>, Partial<Pick<Reading, 'status' | 'seconds' | 'label'>> {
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
    hundredths,
    isCompact,
    ...choices
  } = sample;
  const appearance = { ...DEFAULT_APPEARANCE, ...choices };
  const margin = Math.min(size.width, size.height) * MARGIN_SHARE;
  const scene = faceScene(
    appearance,
    { status, seconds, label, time: formatTime(seconds) },
    {
      width: size.width - 2 * margin,
      height: size.height - 2 * margin,
      isSystemDark: false,
      isCompact,
      hasHundredths: hundredths !== undefined,
    },
  );
  const sprites = [...scene.sprites, ...hundredthsAt(scene.hundredths, (hundredths ?? 0) * 10)];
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
