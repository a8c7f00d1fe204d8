import { useLingui } from '@lingui/react/macro';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { HexColor } from '@/core/appearance';
import { phaseCount } from '@/core/routine';
import { barPosition, type Stripe } from '@/core/routine-bar';
import type { Countdown } from '@/core/run-schema';
import { readableStripes } from '@/faces/readable-stripes';
import { useRun } from '@/state/run';
import { Stripes } from '@/ui/routine-bar';

import type { Rect } from './timer-layout';
import { useNow } from './use-now';

const STRIPE_HEIGHT = 4;
const MARKER_WIDTH = 2;

interface Props {
  rect: Rect;
  color: HexColor;
  background: HexColor;
}

/** A routine's bar, bright as far as the run has come. A timer of one phase has none. */
export function RoutineProgress({ rect, color, background }: Props): ReactNode {
  const { t } = useLingui();
  const run = useRun();
  if (run.mode === 'stopwatch' || phaseCount(run.routine) === 1) return null;

  const stripes = readableStripes(run.routine, background);
  return (
    <TickingBar run={run} stripes={stripes} label={t`Routine progress`} rect={rect} color={color} />
  );
}

interface BarProps extends Omit<Props, 'background'> {
  stripes: Stripe[];
  label: string;
}

/** This renders each second, but the bar is only drawn again when its marker moves by a point. */
function TickingBar({ run, ...bar }: BarProps & { run: Countdown }): ReactNode {
  const position = barPosition(bar.stripes, run, useNow());
  return <Bar {...bar} doneWidth={Math.round(position * bar.rect.width)} />;
}

const Bar = memo(function Bar(props: BarProps & { doneWidth: number }): ReactNode {
  const { stripes, label, rect, color, doneWidth } = props;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round((100 * doneWidth) / rect.width)}
      style={[styles.bar, rect]}
    >
      <Stripes stripes={stripes} defaultColor={color} style={styles.ahead} />
      <View style={[styles.clip, { width: doneWidth }]}>
        <View style={{ width: rect.width }}>
          <Stripes stripes={stripes} defaultColor={color} style={styles.done} />
        </View>
      </View>
      <View style={[styles.marker, { left: doneWidth, backgroundColor: color }]} />
    </View>
  );
});

const styles = StyleSheet.create({
  bar: { position: 'absolute', justifyContent: 'center' },
  ahead: { height: STRIPE_HEIGHT, opacity: 0.4 },
  done: { height: STRIPE_HEIGHT },
  clip: { position: 'absolute', overflow: 'hidden' },
  marker: {
    position: 'absolute',
    width: MARKER_WIDTH,
    height: '100%',
    marginLeft: -MARKER_WIDTH / 2,
    borderRadius: MARKER_WIDTH / 2,
  },
});
