import { useLingui } from '@lingui/react/macro';
import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useEffect, useState } from 'react';
import { Keyboard, Modal, StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useReducedMotion } from 'react-native-reanimated';
import { SafeAreaProvider, SafeAreaView } from 'react-native-safe-area-context';

import { IconButton } from '@/ui/icon-button';
import { usePageStyle } from '@/ui/page';
import { TapCover, useTapGuard } from '@/ui/tap-guard';
import { Text } from '@/ui/text';
import { SPACE, TOUCH_TARGET, useTheme } from '@/ui/theme';

/** As in the system's own headers, the title hardly grows with the text size. */
const HEADER_FONT_SCALE = 1.2;

interface Props {
  title: string;
  subtitle?: string;
  onClose: () => void;
  /** Takes the place of Done. The sheet then has a Cancel button too. */
  action?: { label: string; onPress: () => void };
  children: ReactNode;
}

/** A sheet over the editor. It is not a route, because it changes the editor's own form. */
export function Sheet({ title, subtitle, onClose, action, children }: Props): ReactNode {
  const { t } = useLingui();
  const theme = useTheme();
  const tapGuard = useTapGuard();

  // The sheet opens under the finger.
  useEffect(() => tapGuard.start(), [tapGuard]);

  return (
    <Modal
      presentationStyle="pageSheet"
      animationType={useReducedMotion() ? 'none' : 'slide'}
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      allowSwipeDismissal
      onRequestClose={onClose}
    >
      <SafeAreaProvider style={{ backgroundColor: theme.ground }}>
        <SafeAreaView edges={['top', 'left', 'right']} style={styles.header}>
          <View style={styles.corner}>
            {action && <IconButton label={t`Cancel`} icon={X} onPress={onClose} />}
          </View>
          <View style={styles.titles}>
            <Text
              role="heading"
              variant="headline"
              numberOfLines={1}
              maxFontSizeMultiplier={HEADER_FONT_SCALE}
            >
              {title}
            </Text>
            {subtitle && (
              <Text variant="caption" tone="secondary" maxFontSizeMultiplier={HEADER_FONT_SCALE}>
                {subtitle}
              </Text>
            )}
          </View>
          <View style={styles.corner}>
            <IconButton icon={Check} {...(action ?? { label: t`Done`, onPress: onClose })} />
          </View>
        </SafeAreaView>
        <KeyboardAwareScrollView
          bottomOffset={SPACE.xl}
          keyboardDismissMode="interactive"
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={usePageStyle()}
        >
          {children}
        </KeyboardAwareScrollView>
        <TapCover testID="tap-guard" />
      </SafeAreaProvider>
    </Modal>
  );
}

interface SheetState {
  isOpen: boolean;
  open(): void;
  close(): void;
}

export function useSheet(): SheetState {
  const tapGuard = useTapGuard();
  const [isOpen, setIsOpen] = useState(false);
  return {
    isOpen,
    open() {
      Keyboard.dismiss();
      setIsOpen(true);
    },
    close() {
      tapGuard.start();
      setIsOpen(false);
    },
  };
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingTop: SPACE.s,
    paddingHorizontal: SPACE.xs,
  },
  corner: { width: TOUCH_TARGET },
  titles: { flex: 1, alignItems: 'center' },
});
