import { type Appearance, DEFAULT_APPEARANCE } from '@/core/appearance';
import { type BackgroundGradient, faceColors } from '@/faces/colors';
import { faceScene } from '@/faces/face-scene';
import type { Size } from '@/faces/scene';

import { byId } from './elements';
import { onChange } from './on-change';
import { createStage } from './stage';
import type { PagePart, TimerView } from './view';

/** Keeps the sharer's face and colours filling the window. */
export function createFace(): PagePart {
  const container = byId('face');
  const showScene = createStage(container);
  const systemDark = matchMedia('(prefers-color-scheme: dark)');
  const showBackground = onChange(paintBackground);
  let isSystemDark = systemDark.matches;
  let size: Size | undefined;
  let view: TimerView | undefined;

  function draw(): void {
    if (!view || !size || document.hidden) return;
    showScene(faceScene(view.appearance, view.reading, { ...size, isSystemDark }));
  }

  function paintBackground(appearance: Appearance = DEFAULT_APPEARANCE): void {
    const { background, gradients, controls, isDark } = faceColors(appearance, { isSystemDark });
    const isTransparent = appearance.schemeId === 'transparent' && !appearance.customBackground;
    const layers = [background, ...gradients.map(cssGradient)].reverse();
    Object.assign(document.documentElement.style, {
      color: controls,
      background: isTransparent ? 'none' : layers.join(),
      // A tab shows the browser's own background behind a transparent page. This picks which.
      colorScheme: isDark ? 'dark' : 'light',
    });
    byId('theme-color').setAttribute('content', background);
  }

  new ResizeObserver(() => {
    size = { width: container.clientWidth, height: container.clientHeight };
    draw();
  }).observe(container);

  systemDark.addEventListener('change', ({ matches }) => {
    isSystemDark = matches;
    paintBackground(view?.appearance);
    draw();
  });

  return (next) => {
    view = next;
    showBackground(view?.appearance);
    draw();
  };
}

function cssGradient({ direction, colors, locations }: BackgroundGradient): string {
  const stops = locations.map((location, index) => `${colors[index]} ${location * 100}%`);
  return `linear-gradient(to ${direction === 'down' ? 'bottom' : 'right'}, ${stops.join()})`;
}
