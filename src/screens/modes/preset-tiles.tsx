import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { PRESET_MINUTES, singleTimer } from '@/core/modes';
import { blocksTotalSec } from '@/core/routine';
import { useChooseTimer } from '@/hooks/use-choose-timer';
import { useRun } from '@/state/run';
import { Text } from '@/ui/text';
import { PRESSED_OPACITY, RADIUS, SPACE, useTheme } from '@/ui/theme';
import { durationInWords } from '@/words/durations';

export function PresetTiles(): ReactNode {
  return (
    <View style={styles.tiles}>
      {PRESET_MINUTES.map((minutes) => (
        <PresetTile key={minutes} minutes={minutes} />
      ))}
    </View>
  );
}

function PresetTile({ minutes }: { minutes: number }): ReactNode {
  const { t, i18n } = useLingui();
  const theme = useTheme();
  const run = useRun();
  const chooseTimer = useChooseTimer();
  const durationSec = minutes * 60;
  const isSelected = run.mode === 'preset' && blocksTotalSec(run.routine) === durationSec;

  return (
    <Pressable
      role="button"
      aria-label={durationInWords(durationSec, i18n)}
      aria-selected={isSelected}
      onPress={() => chooseTimer(singleTimer(durationSec))}
      style={({ pressed }) => [
        styles.tile,
        { backgroundColor: isSelected ? theme.accent : theme.card },
        pressed && { opacity: PRESSED_OPACITY },
      ]}
    >
      <Text variant="title" tone={isSelected ? 'onAccent' : 'text'} maxFontSizeMultiplier={1.5}>
        {minutes}
      </Text>
      <Text variant="caption" tone={isSelected ? 'onAccent' : 'secondary'}>
        {t({ message: 'min', comment: 'Short for minutes' })}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', gap: SPACE.s },
  tile: { flex: 1, alignItems: 'center', paddingVertical: SPACE.l, borderRadius: RADIUS },
});
