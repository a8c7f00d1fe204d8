import { memo, type ReactElement } from 'react';

import { isSameSprite, type Sprite } from '@/faces/scene';

import { Drawing } from './drawing';
import { frameStyle } from './frame-style';

/** Renders again only when its own sprite looks different. */
export const SpriteView = memo(
  function SpriteView({ sprite }: { sprite: Sprite }): ReactElement {
    const { id, shapes, frame } = sprite;
    return <Drawing shapes={shapes} frame={frame} style={frameStyle(frame)} testID={id} />;
  },
  (before, after) => isSameSprite(before.sprite, after.sprite),
);
