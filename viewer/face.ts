import { DEFAULT_APPEARANCE, type Appearance } from '@/core/appearance';
import { faceColors, type BackgroundGradient } from '@/faces/colors';
import { composeScene } from '@/faces/compose-scene';
import type { faceScene } from '@/faces/face-scene';
import type { Scene, Size } from '@/faces/scene';
import { dotMatrix } from '@/faces/styles/dot-matrix';

import { byId } from './elements';
import type { Moment, MomentStore } from './moment';
import { createStage } from './stage';

const NOTHING: Scene = { sprites: [], texts: [], hundredths: [] };

const dotMatrixScene: typeof faceScene = (appearance, reading, options) => {
  const style = dotMatrix(appearance.dotWeight, appearance.dotShape);
  return composeScene(style, { ...appearance, styleId: 'dotMatrix' }, reading, options);
};

/** Keeps the sharer's face and colours filling the window. */
export function showFace($moment: MomentStore): void {
  const container = byId('face');
  const showScene = createStage(container);
  const systemDark = matchMedia('(prefers-color-scheme: dark)');
  let size = sizeOf(container);
  let anyFaceScene: typeof faceScene | undefined;

  /** Dot Matrix comes with the page. The other styles are fetched when a link asks for one. */
  function sceneOf({ appearance, reading }: Moment): Scene {
    const options = { ...size, isSystemDark: systemDark.matches };
    const compose = appearance.styleId === 'dotMatrix' ? dotMatrixScene : anyFaceScene;
    if (compose) return compose(appearance, reading, options);
    void fetchOtherStyles();
    return NOTHING;
  }

  /** Dot Matrix stands in for a style that doesn't arrive, since the time matters more. */
  async function fetchOtherStyles(): Promise<void> {
    const styles = await import('@/faces/face-scene').catch(console.warn);
    anyFaceScene = styles?.faceScene ?? dotMatrixScene;
    drawFace();
  }

  function drawFace(): void {
    const moment = $moment.get();
    if (!document.hidden) showScene(moment ? sceneOf(moment) : NOTHING);
  }

  function drawAll(): void {
    paintBackdrop($moment.get()?.appearance ?? DEFAULT_APPEARANCE, systemDark.matches);
    drawFace();
  }

  new ResizeObserver(() => {
    size = sizeOf(container);
    drawFace();
  }).observe(container);
  systemDark.addEventListener('change', drawAll);
  $moment.listen((moment, before) =>
    moment?.appearance === before?.appearance ? drawFace() : drawAll(),
  );
  drawAll();
}

function sizeOf(element: HTMLElement): Size {
  return { width: element.clientWidth, height: element.clientHeight };
}

function paintBackdrop(appearance: Appearance, isSystemDark: boolean): void {
  const { background, gradients, controls } = faceColors(appearance, { isSystemDark });
  const { style } = document.documentElement;
  style.color = controls;
  style.background = [background, ...gradients.map(cssGradient)].reverse().join();
  byId('theme-color').setAttribute('content', background);
}

function cssGradient({ direction, colors, locations }: BackgroundGradient): string {
  const stops = locations.map((location, index) => `${colors[index]} ${location * 100}%`);
  return `linear-gradient(to ${direction === 'down' ? 'bottom' : 'right'}, ${stops.join()})`;
}
