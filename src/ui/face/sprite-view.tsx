import { memo, type ReactElement } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { isSameSprite, type Sprite } from '@/faces/scene';

import { boxStyle } from './box-style';
import { Drawing } from './drawing';
import { Entrance } from './entrance';
import { SplitFlap } from './split-flap';

/** Renders again only when its own sprite looks different. */
export const SpriteView = memo(
  function SpriteView({ sprite }: { sprite: Sprite }): ReactElement {
    const { id, shapes, box, motion } = sprite;
    const isMotionReduced = useReducedMotion();

    if (!motion || isMotionReduced) {
      return <Drawing shapes={shapes} box={box} style={boxStyle(box)} testID={id} />;
    }
    if (motion === 'flip') return <SplitFlap sprite={sprite} />;
    return <Entrance key={motion} sprite={sprite} motion={motion} />;
  },
  (before, after) => isSameSprite(before.sprite, after.sprite),
);
