import { isSameSprite, type Scene, type Sprite } from '@/faces/scene';

import { playMotion } from './motion';
import { appendText, drawShapes, place } from './scene-elements';

interface Layer {
  element: HTMLElement;
  show: (sprite: Sprite) => void;
}

/** Shows scenes in `container`. Each sprite has its own SVG, so a tick redraws only what changed. */
export function createStage(container: HTMLElement): (scene: Scene) => void {
  let layers = new Map<string, Layer>();
  let shownContents = '';

  return ({ sprites, texts }) => {
    // The container is filled anew only when sprites come or go, or a text changes.
    const contents = JSON.stringify([sprites.map(({ id }) => id), texts]);
    if (contents !== shownContents) {
      shownContents = contents;
      layers = new Map(sprites.map(({ id }) => [id, layers.get(id) ?? createLayer()]));
      container.replaceChildren(...[...layers.values()].map(({ element }) => element));
      for (const line of texts) appendText(container, line);
    }
    for (const sprite of sprites) layers.get(sprite.id)?.show(sprite);
  };
}

function createLayer(): Layer {
  const element = document.createElement('div');
  let shown: Sprite | undefined;

  function show(sprite: Sprite): void {
    if (shown && isSameSprite(shown, sprite)) return;
    place(element, sprite.box);
    drawShapes(element, sprite.box, sprite.shapes);
    playMotion(element, sprite, shown);
    shown = sprite;
  }

  return { element, show };
}
