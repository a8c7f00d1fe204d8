import { useLingui } from '@lingui/react/macro';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { isSameTimer } from '@/core/modes';
import { phaseCount } from '@/core/routine';
import type { Countdown, Run } from '@/core/run-schema';
import { formatTime } from '@/core/time';
import { sortWarnings } from '@/core/warnings';
import { useRecentTimers } from '@/state/recent-timers';
import { RoutineBar } from '@/ui/routine-bar';
import { RoutineTotal } from '@/ui/routine-total';
import { ROW_STYLE } from '@/ui/row';
import { Section } from '@/ui/section';
import { Text } from '@/ui/text';
import { SPACE, useTheme } from '@/ui/theme';
import { timerName } from '@/words/timer-names';

interface Props {
  loaded: Run;
  onChoose: (timer: Run) => void;
}

export function RecentTimers({ loaded, onChoose }: Props): ReactNode {
  const { t } = useLingui();
  const timers = withLoadedTimer(useRecentTimers(), loaded);
  if (timers.length === 0) return null;

  return (
    <Section title={t`Recent`}>
      {timers.map((timer, index) => (
        <RecentRow
          key={index}
          timer={timer}
          isSelected={isSameTimer(timer, loaded)}
          onPress={() => onChoose(timer)}
        />
      ))}
    </Section>
  );
}

/** The loaded timer always gets a row. After an update of the app, the list may not have it. */
function withLoadedTimer(recent: Countdown[], loaded: Run): Countdown[] {
  if (loaded.mode !== 'custom' && loaded.mode !== 'phased') return recent;
  if (recent.some((timer) => isSameTimer(timer, loaded))) return recent;
  return [{ ...loaded, progress: { status: 'idle' } }, ...recent];
}

interface RecentRowProps {
  timer: Countdown;
  isSelected: boolean;
  onPress: () => void;
}

function RecentRow({ timer, isSelected, onPress }: RecentRowProps): ReactNode {
  const { t, i18n } = useLingui();
  const theme = useTheme();
  const { mode, routine } = timer;
  const times = sortWarnings(routine.warningsSec).map(formatTime).join(', ');

  return (
    <Pressable
      role="button"
      aria-selected={isSelected}
      onPress={onPress}
      style={({ pressed }) => [ROW_STYLE, pressed && { backgroundColor: theme.fill }]}
    >
      <View style={styles.summary}>
        <View style={styles.heading}>
          <Text style={styles.name}>{timerName(timer, i18n)}</Text>
          {mode === 'phased' && <RoutineTotal routine={routine} variant="body" />}
        </View>
        {times !== '' && (
          <Text variant="caption" tone="secondary">
            {t`Warns at ${times}`}
          </Text>
        )}
        {phaseCount(routine) > 1 && <RoutineBar routine={routine} />}
      </View>
      <Check size={20} color={isSelected ? theme.accent : 'transparent'} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  summary: { flex: 1, gap: SPACE.xs },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACE.m,
  },
  name: { flexShrink: 1 },
});
