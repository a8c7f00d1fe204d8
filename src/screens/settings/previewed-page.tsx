import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Appearance } from '@/core/appearance';
import { withOverridesCleared } from '@/core/settings';
import type { Size } from '@/faces/scene';
import { useIsSideways } from '@/hooks/use-is-sideways';
import { useSettings } from '@/state/settings';
import { useReading } from '@/state/ticker';
import { FaceCard } from '@/ui/face-card';
import { usePageStyle } from '@/ui/page';
import { SPACE } from '@/ui/theme';

/** Fills the widest phone, and fits the narrowest sheet of a tablet. */
const MAX_PREVIEW = { width: 420, height: 170 };
/** Keeps a field's error above the keyboard too. */
const ERROR_ROOM = 48;

interface Props {
  title: string;
  /** Shown in the preview, though not chosen yet. */
  draft?: Partial<Appearance>;
  children: ReactNode;
}

/** A page that scrolls under the live face, or beside it when the phone lies on its side. */
export function PreviewedPage({ title, draft, children }: Props): ReactNode {
  const window = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const isSideways = useIsSideways();
  const pageStyle = usePageStyle();

  return (
    <View style={[styles.page, isSideways && styles.sideways]}>
      <Stack.Screen options={{ title }} />
      <View
        testID="preview"
        style={[styles.preview, isSideways && { paddingLeft: SPACE.l + insets.left }]}
      >
        <LivePreview draft={draft} {...previewSize(window, isSideways)} />
      </View>
      <View style={styles.page}>
        <KeyboardAwareScrollView
          bottomOffset={ERROR_ROOM}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[pageStyle, isSideways && { paddingLeft: SPACE.l }]}
        >
          {children}
        </KeyboardAwareScrollView>
      </View>
    </View>
  );
}

/** The only part of Settings that renders each second. */
function LivePreview({ draft, ...size }: Size & Pick<Props, 'draft'>): ReactNode {
  const settings = useSettings();
  const reading = useReading();
  const appearance = draft ? { ...settings, ...withOverridesCleared(draft) } : settings;
  // A pause would dim the colours that are being chosen, and a checkmark would hide the digits.
  const status = reading.status === 'overtime' ? 'overtime' : 'running';
  return <FaceCard appearance={appearance} reading={{ ...reading, status }} {...size} />;
}

function previewSize(window: Size, isSideways: boolean): Size {
  if (isSideways) {
    return { width: Math.round(window.width * 0.34), height: Math.round(window.width * 0.22) };
  }
  return {
    width: Math.min(window.width - 2 * SPACE.l, MAX_PREVIEW.width),
    height: Math.min(Math.round(window.height * 0.19), MAX_PREVIEW.height),
  };
}

const styles = StyleSheet.create({
  page: { flex: 1 },
  sideways: { flexDirection: 'row' },
  preview: { justifyContent: 'center', paddingBottom: SPACE.s },
});
