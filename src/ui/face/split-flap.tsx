import { type ReactElement, useCallback, useState } from 'react';

import type { Shape, Sprite } from '@/faces/scene';

import { boxStyle } from './box-style';
import { Drawing } from './drawing';
import { FallingFlap } from './falling-flap';

/** A card that shows its new character at once, under a flap that is there only while it falls. */
export function SplitFlap({ sprite }: { sprite: Sprite }): ReactElement {
  const [shown, setShown] = useState(sprite);
  const [oldShapes, setOldShapes] = useState<Shape[] | undefined>(sprite.blank);
  const land = useCallback(() => setOldShapes(undefined), []);

  if (sprite !== shown) {
    setShown(sprite);
    if (hasMoved(shown, sprite)) setOldShapes(undefined);
    else if (sprite.character !== shown.character) setOldShapes(shown.shapes);
  }

  const { id, shapes, box, character } = sprite;
  return (
    <>
      <Drawing shapes={shapes} box={box} style={boxStyle(box)} testID={id} />
      {oldShapes && (
        <FallingFlap key={character} box={box} front={oldShapes} back={shapes} onLand={land} />
      )}
    </>
  );
}

function hasMoved({ box: before }: Sprite, { box: after }: Sprite): boolean {
  return before.x !== after.x || before.y !== after.y || before.width !== after.width;
}
