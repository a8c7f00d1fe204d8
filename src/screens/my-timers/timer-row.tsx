import { useLingui } from '@lingui/react/macro';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { type ReactNode, useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { phasedTimer } from '@/core/modes';
import type { SavedTimer } from '@/core/saved-timer';
import { useChooseTimer } from '@/hooks/use-choose-timer';
import { ActionBar, screenReaderActions } from '@/ui/actions';
import { IconButton } from '@/ui/icon-button';
import { Section } from '@/ui/section';
import { SwipeToDelete } from '@/ui/swipe-to-delete';
import { useTapGuard } from '@/ui/tap-guard';
import { PRESSED_OPACITY, SPACE } from '@/ui/theme';
import { TimerSummary } from '@/ui/timer-summary';

import { routineOutline } from './routine-outline';
import { useTimerActions } from './use-timer-actions';

interface Props {
  timer: SavedTimer;
  /** Called when the actions appear, since they may lie below the screen's edge. */
  scrollIntoView: () => void;
}

/** A tap loads the timer. Its actions are behind a button, and Delete behind a swipe too. */
export function TimerRow({ timer, scrollIntoView }: Props): ReactNode {
  const { t, i18n } = useLingui();
  const chooseTimer = useChooseTimer();
  const { actions, askToDelete } = useTimerActions(timer);
  const tapGuard = useTapGuard();
  const [isOpen, setIsOpen] = useState(false);
  const { name } = timer;

  function toggleActions(): void {
    // The list may scroll, which puts another row under the finger.
    tapGuard.start();
    setIsOpen(!isOpen);
  }

  return (
    <Section>
      <SwipeToDelete onDelete={askToDelete}>
        <View style={styles.row}>
          <Pressable
            role="button"
            {...screenReaderActions(actions)}
            onPress={() => chooseTimer(phasedTimer(timer))}
            style={({ pressed }) => [styles.summary, pressed && { opacity: PRESSED_OPACITY }]}
          >
            <TimerSummary timer={timer} detail={routineOutline(timer.routine, i18n)} />
          </Pressable>
          <IconButton
            label={isOpen ? t`Hide actions for ${name}` : t`Show actions for ${name}`}
            icon={isOpen ? ChevronUp : Ellipsis}
            onPress={toggleActions}
            style={styles.more}
          />
        </View>
      </SwipeToDelete>
      {isOpen && (
        <View onLayout={scrollIntoView}>
          <ActionBar actions={actions} />
        </View>
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  summary: { flex: 1, padding: SPACE.l, paddingRight: 0 },
  more: { paddingHorizontal: SPACE.l },
});
