import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { isSameTimer, PRESET_MINUTES, singleTimer } from '@/core/modes';
import type { Run } from '@/core/run-schema';
import { Text } from '@/ui/text';
import { PRESSED_OPACITY, RADIUS, SPACE, useTheme } from '@/ui/theme';
import { durationInWords } from '@/words/durations';

interface Props {
  loaded: Run;
  onChoose: (timer: Run) => void;
}

export function PresetTiles(props: Props): ReactNode {
  return (
    <View style={styles.tiles}>
      {PRESET_MINUTES.map((minutes) => (
        <PresetTile key={minutes} minutes={minutes} {...props} />
      ))}
    </View>
  );
}

function PresetTile({ minutes, loaded, onChoose }: Props & { minutes: number }): ReactNode {
  const { t, i18n } = useLingui();
  const theme = useTheme();
  const durationSec = minutes * 60;
  const timer = singleTimer(durationSec);
  const isSelected = isSameTimer(timer, loaded);

  return (
    <Pressable
      role="button"
      aria-label={durationInWords(durationSec, i18n)}
      aria-selected={isSelected}
      onPress={() => onChoose(timer)}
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
