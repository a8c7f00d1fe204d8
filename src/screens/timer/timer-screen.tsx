import { type ReactNode, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { faceColors } from '@/faces/colors';
import { useIsSideways } from '@/hooks/use-is-sideways';
import { useSettings } from '@/state/settings';
import { ErrorBanner } from '@/ui/error-banner';
import { FaceBackdrop } from '@/ui/face/face-backdrop';
import { useIsSystemDark } from '@/ui/theme';

import { Caption } from './caption';
import { Drift } from './drift';
import { FaceGestures } from './face-gestures';
import { LiveFace } from './live-face';
import { MenuButtons } from './menu-buttons';
import { RoutineProgress } from './routine-progress';
import { RunButtons } from './run-buttons';
import { timerLayout, within } from './timer-layout';
import { UndoOffer } from './undo-offer';
import { useOfferEditorDraft } from './use-offer-editor-draft';
import { useOfferUnlockCode } from './use-offer-unlock-code';
import { useReopenReceivedTimer } from './use-reopen-received-timer';

export function TimerScreen(): ReactNode {
  const settings = useSettings();
  const insets = useSafeAreaInsets();
  const [bannerHeight, setBannerHeight] = useState(0);
  const { controls, background } = faceColors(settings, { isSystemDark: useIsSystemDark() });
  const layout = timerLayout({
    ...useWindowDimensions(),
    insets: { ...insets, top: insets.top + bannerHeight },
    isSideways: useIsSideways(),
    hasMainButton: settings.showButton,
  });

  return (
    <FaceBackdrop appearance={settings} style={styles.fill}>
      <Drift>
        <Caption rect={layout.caption} color={controls} />
        <RoutineProgress rect={layout.progress} color={controls} background={background} />
        <FaceGestures rect={layout.gestures}>
          <LiveFace rect={within(layout.gestures, layout.face)} />
        </FaceGestures>
        <MenuButtons rect={layout.menu} color={controls} />
        <RunButtons rect={layout.runButtons} color={controls} />
        <UndoOffer rect={layout.undo} color={controls} />
      </Drift>
      <View
        testID="banner-room"
        onLayout={({ nativeEvent }) => setBannerHeight(nativeEvent.layout.height)}
        style={[styles.banner, { top: insets.top }]}
      >
        <ErrorBanner />
      </View>
      <PendingOffers />
    </FaceBackdrop>
  );
}

/** Draws nothing. In a component of their own, these hooks don't render the whole screen again. */
function PendingOffers(): null {
  useOfferUnlockCode();
  useReopenReceivedTimer();
  useOfferEditorDraft();
  return null;
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  banner: { position: 'absolute', left: 0, right: 0 },
});
