import { useLingui } from '@lingui/react/macro';
import { type ReactNode, useState } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import ReanimatedSwipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import Animated from 'react-native-reanimated';

import { Text } from './text';
import { PRESSED_OPACITY, SPACE, useTheme } from './theme';

interface Props {
  /** The row stays open until this resolves, so it can ask a question first. */
  onDelete: () => void | Promise<void>;
  children: ReactNode;
}

/** A row with Delete behind it. A screen reader can't swipe, so it needs Delete as an action. */
export function SwipeToDelete({ onDelete, children }: Props): ReactNode {
  const { t } = useLingui();
  const theme = useTheme();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <ReanimatedSwipeable
      overshootRight={false}
      // A closed row leaves a swipe to the right to the system, for which it means "back".
      dragOffsetFromLeft={isOpen ? undefined : Number.MAX_SAFE_INTEGER}
      onSwipeableWillOpen={() => setIsOpen(true)}
      onSwipeableWillClose={() => setIsOpen(false)}
      childrenContainerStyle={{ backgroundColor: theme.card }}
      renderRightActions={(progress, _translation, swipeable) => (
        // It fades in with the swipe, or a red fringe would show at a card's round corners.
        <Animated.View style={{ opacity: progress }}>
          <Pressable
            aria-hidden
            accessible={false}
            onPress={async () => {
              await onDelete();
              swipeable.close();
            }}
            style={({ pressed }) => [
              styles.action,
              { backgroundColor: theme.danger },
              pressed && { opacity: PRESSED_OPACITY },
            ]}
          >
            <Text tone="onAccent">{t`Delete`}</Text>
          </Pressable>
        </Animated.View>
      )}
    >
      {children}
    </ReanimatedSwipeable>
  );
}

const styles = StyleSheet.create({
  action: { flex: 1, justifyContent: 'center', paddingHorizontal: SPACE.l },
});
