import { type ReactElement, type ReactNode, useEffect, useState } from 'react';

import { hundredthsAt, type Sprite } from '@/faces/scene';

import { SpriteView } from './sprite-view';

export interface HundredthsSource {
  elapsedMs: () => number;
  isRunning: boolean;
}

interface Props extends HundredthsSource {
  places: Sprite[][];
}

/** The stopwatch's two small digits. They keep their own time, so the large ones stay untouched. */
export function Hundredths({ places, elapsedMs, isRunning }: Props): ReactNode {
  if (isRunning) return <RunningHundredths places={places} elapsedMs={elapsedMs} />;
  return digitsAt(places, elapsedMs());
}

function RunningHundredths({ places, elapsedMs }: Omit<Props, 'isRunning'>): ReactNode {
  const [shownMs, setShownMs] = useState(elapsedMs);

  useEffect(() => {
    let frame = requestAnimationFrame(function showNext() {
      setShownMs(elapsedMs());
      frame = requestAnimationFrame(showNext);
    });
    return () => cancelAnimationFrame(frame);
  }, [elapsedMs]);

  return digitsAt(places, shownMs);
}

function digitsAt(places: Sprite[][], elapsedMs: number): ReactElement[] {
  return hundredthsAt(places, elapsedMs).map((sprite) => (
    <SpriteView key={sprite.id} sprite={sprite} />
  ));
}
