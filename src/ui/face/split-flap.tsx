import { type ReactElement, useCallback, useState } from 'react';

import type { Shape, Sprite } from '@/faces/scene';

import { Drawing } from './drawing';
import { FallingFlap } from './falling-flap';
import { boxStyle } from './box-style';

/** A card that shows its new character at once, under a flap that is there only while it falls. */
export function SplitFlap({ sprite }: { sprite: Sprite }): ReactElement {
  const [shown, setShown] = useState(sprite);
  const [leaving, setLeaving] = useState<Shape[] | undefined>(sprite.blank);
  const land = useCallback(() => setLeaving(undefined), []);

  if (sprite !== shown) {
    setShown(sprite);
    if (hasMoved(shown, sprite)) setLeaving(undefined);
    else if (sprite.character !== shown.character) setLeaving(shown.shapes);
  }

  const { id, shapes, box, character } = sprite;
  return (
    <>
      <Drawing shapes={shapes} box={box} style={boxStyle(box)} testID={id} />
      {leaving && (
        <FallingFlap key={character} box={box} front={leaving} back={shapes} onLand={land} />
      )}
    </>
  );
}

function hasMoved({ box: before }: Sprite, { box: after }: Sprite): boolean {
  return before.x !== after.x || before.y !== after.y || before.width !== after.width;
}
