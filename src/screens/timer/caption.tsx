import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { joinCaption, wrapBetweenParts } from '@/core/caption';
import { isLive, projectedEnd } from '@/core/run';
import type { Countdown } from '@/core/run-schema';
import { useIsSideways } from '@/hooks/use-is-sideways';
import { useRenderEachMinute } from '@/hooks/use-render-each-minute';
import { useRun } from '@/state/run';
import { useIsLinkOutOfDate } from '@/state/shared-run';
import { useUndoableAction } from '@/state/undo';
import { useApp } from '@/state/use-app';
import { Text } from '@/ui/text';

import { Announcement } from './announcement';
import {
  describeEnd,
  describeNext,
  describeSet,
  describeTotalLeft,
  nextPhase,
} from './caption-words';
import { MAX_CAPTION_SCALE, type Rect } from './timer-layout';
import { useAlertHint, useGestureHint, useTapHint } from './use-caption-hints';
import { useNow } from './use-now';

/** The quiet words under the face: a line about the timer, and at most one hint below it. */
export function Caption({ rect, color }: { rect: Rect; color: string }): ReactNode {
  const { clock, language } = useApp().services;
  const { t, i18n } = useLingui();
  const run = useRun();
  const now = clock.now();
  const { status } = run.progress;
  const tapHint = useTapHint(run);
  const alertHint = useAlertHint(run);
  const gestureHint = useGestureHint(run);
  const linkHint = useIsLinkOutOfDate(run, now) && t`Link out of date`;
  const isSideways = useIsSideways();
  const isReplacedByUndo = useUndoableAction() !== undefined && isSideways;
  const fontSize = isSideways ? 13 : 15;
  useRenderEachMinute(status === 'running' ? undefined : projectedEnd(run, now));

  function renderLines(): ReactNode {
    const shared = { note: joinCaption([alertHint, linkHint]) || gestureHint, color, fontSize };
    if (run.mode === 'stopwatch') return <Lines text={tapHint} {...shared} />;

    const set = describeSet(run, i18n);
    const next = status === 'running' && nextPhase(run);
    if (next) {
      return (
        <LinesWithTimeLeft
          run={run}
          text={joinCaption([set, describeNext(next, i18n)])}
          {...shared}
        />
      );
    }
    const name = !isLive(run, now) && run.name;
    const end = describeEnd(run, now, i18n, language);
    return <Lines text={joinCaption([tapHint, name, set, end])} {...shared} />;
  }

  return (
    <View testID="caption" style={[styles.caption, rect]}>
      {!isReplacedByUndo && renderLines()}
      {alertHint !== '' && <Announcement message={alertHint} />}
    </View>
  );
}

interface LinesProps {
  text: string;
  /** What a screen reader says in place of `text`. */
  spokenText?: string;
  note: string;
  color: string;
  fontSize: number;
}

/** Only this part of the caption renders each second. */
function LinesWithTimeLeft({ run, text, ...rest }: LinesProps & { run: Countdown }): ReactNode {
  const { i18n } = useLingui();
  const { shown, spoken } = describeTotalLeft(run, useNow(), i18n);
  return (
    <Lines text={joinCaption([text, shown])} spokenText={joinCaption([text, spoken])} {...rest} />
  );
}

function Lines({ text, spokenText, note, color, fontSize }: LinesProps): ReactNode {
  return (
    <>
      {text !== '' && (
        <Text {...FITTED} aria-label={spokenText} style={[styles.line, { color, fontSize }]}>
          {wrapBetweenParts(text)}
        </Text>
      )}
      {note !== '' && (
        <Text {...FITTED} style={[styles.line, styles.note, { color }]}>
          {note}
        </Text>
      )}
    </>
  );
}

const FITTED = {
  numberOfLines: 2,
  adjustsFontSizeToFit: true,
  maxFontSizeMultiplier: MAX_CAPTION_SCALE,
};

const styles = StyleSheet.create({
  caption: { position: 'absolute', justifyContent: 'center', gap: 2 },
  line: { flexShrink: 1, textAlign: 'center', fontVariant: ['tabular-nums'] },
  note: { fontSize: 12 },
});
