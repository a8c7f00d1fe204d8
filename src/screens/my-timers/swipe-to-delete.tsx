import { useLingui } from '@lingui/react/macro';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useState } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import ReanimatedSwipeable from 'react-native-gesture-handler/ReanimatedSwipeable';

import { Text } from '@/ui/text';
import { PRESSED_OPACITY, RADIUS, SPACE, useTheme } from '@/ui/theme';

interface Props {
  /** Resolves to false when the person thinks better of it, and the card then closes. */
  onDelete: () => Promise<boolean>;
  children: ReactNode;
}

/** A card with Delete behind it. A screen reader must be offered that in another way. */
export function SwipeToDelete({ onDelete, children }: Props): ReactNode {
  const { t } = useLingui();
  const theme = useTheme();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <ReanimatedSwipeable
      overshootRight={false}
      // A closed card leaves a swipe to the right to the system, for which it means "back".
      dragOffsetFromLeft={isOpen ? undefined : Number.MAX_SAFE_INTEGER}
      onSwipeableWillOpen={() => setIsOpen(true)}
      onSwipeableWillClose={() => setIsOpen(false)}
      containerStyle={styles.card}
      childrenContainerStyle={[styles.card, { backgroundColor: theme.card }]}
      renderRightActions={(_progress, _translation, swipeable) => (
        <Pressable
          aria-hidden
          accessible={false}
          onPress={async () => {
            if (!(await onDelete())) swipeable.close();
          }}
          style={({ pressed }) => [
            styles.action,
            { backgroundColor: theme.danger },
            pressed && { opacity: PRESSED_OPACITY },
          ]}
        >
          <Trash size={22} color={theme.onAccent} />
          <Text variant="caption" tone="onAccent">
            {t`Delete`}
          </Text>
        </Pressable>
      )}
    >
      {children}
    </ReanimatedSwipeable>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: RADIUS },
  action: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.xs,
    // Without a margin, a red fringe shows round the closed card's corners.
    margin: 1,
    marginLeft: SPACE.s,
    paddingHorizontal: SPACE.xl,
    borderRadius: RADIUS,
  },
});
