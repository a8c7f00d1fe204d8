import { useLingui } from '@lingui/react/macro';
import { type ReactNode, useEffect, useReducer } from 'react';
import { StyleSheet } from 'react-native';

import { isLive, isSameProgress, projectedEnd } from '@/core/run';
import type { Run } from '@/core/run-schema';
import { MINUTE_MS } from '@/core/time';
import { useIsInFront } from '@/state/app-state';
import { useRun } from '@/state/run';
import { useSharedRun } from '@/state/shared-link';
import { useApp } from '@/state/use-app';
import { Text } from '@/ui/text';

/** The quiet line under the face: the timer's name, when it would end, and an outdated link. */
export function Caption({ color }: { color: string }): ReactNode {
  const { services } = useApp();
  const { t } = useLingui();
  const run = useRun();
  const sharedRun = useSharedRun();
  const time = useEndTime(run);
  const now = services.clock.now();

  const parts: string[] = [];
  if (run.mode !== 'stopwatch' && run.progress.status === 'idle' && run.name) parts.push(run.name);
  if (time) parts.push(t`Ends at ${time}`);
  if (sharedRun && isLive(run, now) && !isSameProgress(sharedRun, run, now)) {
    parts.push(t`Link out of date`);
  }
  if (parts.length === 0) return null;

  return (
    <Text
      numberOfLines={2}
      adjustsFontSizeToFit
      maxFontSizeMultiplier={1.6}
      style={[styles.caption, { color }]}
    >
      {parts.join(' · ')}
    </Text>
  );
}

/** The clock time at which a stopped countdown would end. It slips, so this wakes once a minute. */
function useEndTime(run: Run): string | undefined {
  const { services } = useApp();
  const { clock, language } = services;
  const isInFront = useIsInFront();
  const [, renderAgain] = useReducer((count: number) => count + 1, 0);
  const endsAt = run.progress.status === 'running' ? undefined : projectedEnd(run, clock.now());

  useEffect(() => {
    if (endsAt === undefined || !isInFront) return undefined;
    return clock.wakeAfter(MINUTE_MS - (endsAt % MINUTE_MS), renderAgain);
  }, [endsAt, isInFront, clock]);

  return endsAt === undefined ? undefined : language.formatClockTime(endsAt);
}

const styles = StyleSheet.create({ caption: { fontSize: 15, textAlign: 'center' } });
