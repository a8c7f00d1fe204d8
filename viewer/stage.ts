import { isSameSprite, type Scene, type Sprite } from '@/faces/scene';

import { paintShapes, place, textCanvas } from './canvas';

// The face is whole without its motions, so it is drawn without waiting for them.
const motions = import('./motion');

interface Layer {
  element: HTMLElement;
  show: (sprite: Sprite) => void;
}

/** Shows scenes in `container`. Each sprite has a canvas, so a tick repaints only what changed. */
export function createStage(container: HTMLElement): (scene: Scene) => void {
  let layers = new Map<string, Layer>();
  let shownCast = '';

  return ({ sprites, texts }) => {
    const cast = JSON.stringify([sprites.map(({ id }) => id), texts]);
    if (cast !== shownCast) {
      shownCast = cast;
      layers = new Map(sprites.map(({ id }) => [id, layers.get(id) ?? createLayer()]));
      const elements = [...layers.values()].map(({ element }) => element);
      container.replaceChildren(...elements, ...texts.map(textCanvas));
    }
    for (const sprite of sprites) layers.get(sprite.id)?.show(sprite);
  };
}

function createLayer(): Layer {
  const element = document.createElement('div');
  const canvas = element.appendChild(document.createElement('canvas'));
  let shown: Sprite | undefined;

  function show(sprite: Sprite): void {
    const before = shown;
    if (before && isSameSprite(before, sprite)) return;
    shown = sprite;
    place(element, sprite.box);
    paintShapes(canvas, sprite.box, sprite.shapes);
    if (sprite.motion) void motions.then(({ play }) => play(element, sprite, before));
  }

  return { element, show };
}
