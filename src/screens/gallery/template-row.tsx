import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { phasedTimer } from '@/core/modes';
import { useChooseTimer } from '@/hooks/use-choose-timer';
import { useEditorGate } from '@/hooks/use-editor-gate';
import { useFontScale } from '@/hooks/use-font-scale';
import { addTimer } from '@/state/saved-timers';
import { useApp } from '@/state/use-app';
import { Chip } from '@/ui/chip';
import { PRESSED_OPACITY, SPACE } from '@/ui/theme';
import { TimerSummary } from '@/ui/timer-summary';

import { type Template, timerFromTemplate } from './template';

/** With less room than this for the summary, Use moves to a line of its own. */
const MIN_SUMMARY_WIDTH = 170;

export function TemplateRow({ template }: { template: Template }): ReactNode {
  const { t, i18n } = useLingui();
  const app = useApp();
  // The id is chosen beforehand, so that a double tap makes one copy.
  const [copyId] = useState(() => app.services.random.uuid());
  const { needsPro, gated } = useEditorGate();
  const chooseTimer = useChooseTimer();
  const flexBasis = MIN_SUMMARY_WIDTH * useFontScale();
  const timer = timerFromTemplate(template, i18n);
  const { name } = timer;

  function saveCopy(): void {
    addTimer(app, timer, copyId);
    router.dismissTo('/modes/timers');
  }

  return (
    <View style={styles.row}>
      <Pressable
        role="button"
        hitSlop={SPACE.m}
        onPress={() => chooseTimer(phasedTimer(timer))}
        style={({ pressed }) => [
          styles.summary,
          { flexBasis },
          pressed && { opacity: PRESSED_OPACITY },
        ]}
      >
        <TimerSummary timer={timer} detail={t(template.description)} />
      </Pressable>
      <Chip
        label={t({ message: 'Use', comment: 'Button that copies a gallery timer. Keep it short' })}
        aria-label={needsPro ? t`Use ${name}, needs Pro` : t`Use ${name}`}
        needsPro={needsPro}
        onPress={gated(saveCopy)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: SPACE.m,
    padding: SPACE.l,
  },
  summary: { flexGrow: 1, flexShrink: 1 },
});
