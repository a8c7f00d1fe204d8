import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { pomodoro } from '@/core/modes';
import { Button } from '@/ui/button';
import { RoutineBar } from '@/ui/routine-bar';
import { Text } from '@/ui/text';
import { SPACE } from '@/ui/theme';
import { pomodoroNames } from '@/words/timer-names';

export function NoTimers(): ReactNode {
  const { t, i18n } = useLingui();
  const { routine } = pomodoro(pomodoroNames(i18n));
  return (
    <View style={styles.empty}>
      <View style={styles.picture}>
        <RoutineBar routine={routine} />
      </View>
      <Text role="heading" variant="headline" style={styles.words}>
        {t`No custom timers yet`}
      </Text>
      <Text tone="secondary" style={styles.words}>
        {t`Put blocks together for a workout, a class or a recipe.`}
      </Text>
      <Button
        variant="plain"
        label={t`Browse the gallery`}
        onPress={() => router.navigate('/modes/gallery')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  empty: { flexGrow: 1, justifyContent: 'center', gap: SPACE.s },
  picture: { width: 220, alignSelf: 'center', marginBottom: SPACE.l },
  words: { textAlign: 'center' },
});
