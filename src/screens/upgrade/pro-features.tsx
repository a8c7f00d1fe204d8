import { useLingui } from '@lingui/react/macro';
import Laptop from 'lucide-react-native/icons/laptop';
import Play from 'lucide-react-native/icons/play';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { type Appearance, DEFAULT_APPEARANCE } from '@/core/appearance';
import { pomodoro } from '@/core/modes';
import { needsPro } from '@/core/pro';
import { ICON_IDS } from '@/core/settings';
import { PRO_SOUND_IDS } from '@/core/sounds';
import { playSound } from '@/state/feedback';
import { useApp } from '@/state/use-app';
import { Chip } from '@/ui/chip';
import { FaceCard } from '@/ui/face-card';
import { IconPicture } from '@/ui/icon-picture';
import { RoutineBar } from '@/ui/routine-bar';
import { RowContent } from '@/ui/row';
import { Section } from '@/ui/section';
import { SPACE, useTheme } from '@/ui/theme';
import { SOUND_NAMES } from '@/words/sound-names';
import { pomodoroNames } from '@/words/timer-names';

const COLUMNS = 3;

const STYLES: Partial<Appearance>[] = [
  { styleId: 'flip' },
  { styleId: 'smallBig', schemeId: 'light' },
  { styleId: 'pocketLcd' },
  { styleId: 'sixteenSeg', schemeId: 'vfdCyan' },
  { styleId: 'crt', schemeId: 'greenTerminal' },
  { dotShape: 'round', dotWeight: 5, schemeId: 'amber' },
];

const COLORS: Partial<Appearance>[] = [
  { styleId: 'sevenSeg', schemeId: 'neonPink' },
  { styleId: 'smallBig', schemeId: 'sunset' },
  { styleId: 'crt', schemeId: 'blueGlow' },
  { dotWeight: 5, palette: 'rainbow' },
  { styleId: 'flip', palette: 'pastel' },
  { styleId: 'sevenSeg', palette: 'neon' },
];

const PRO_ICON_IDS = ICON_IDS.filter((iconId) => needsPro({ iconId }));

/** Lists what Pro adds, with samples of each feature. */
export function ProFeatures(): ReactNode {
  const app = useApp();
  const { t, i18n } = useLingui();
  const theme = useTheme();

  return (
    <Section title={t`Everything in Pro`}>
      <Feature
        title={t`Five more faces`}
        detail={t`Flip Clock, Small & Big, Pocket LCD, 16-Segment and CRT. Round dots too.`}
      >
        <Faces appearances={STYLES} />
      </Feature>
      <Feature
        title={t`Your own timers`}
        detail={t`Build intervals, rounds and routines from blocks.`}
      >
        <View style={styles.bar}>
          <RoutineBar routine={pomodoro(pomodoroNames(i18n)).routine} />
        </View>
      </Feature>
      <Feature
        title={t`Any colour you like`}
        detail={t`Six schemes, four palettes, your own colours and colour by phase.`}
      >
        <Faces appearances={COLORS} />
      </Feature>
      <Feature title={t`8-bit sounds`} detail={t`Tap one to hear it.`}>
        {PRO_SOUND_IDS.map((soundId) => (
          <Chip
            key={soundId}
            icon={Play}
            label={t(SOUND_NAMES[soundId])}
            onPress={() => playSound(app, soundId)}
          />
        ))}
      </Feature>
      <Feature title={t`Four more app icons`}>
        {PRO_ICON_IDS.map((iconId) => (
          <IconPicture key={iconId} iconId={iconId} size={56} />
        ))}
      </Feature>
      <RowContent
        title={t`The desktop edition`}
        detail={t`The same purchase unlocks the menu-bar timer.`}
      >
        <Laptop size={28} color={theme.accent} />
      </RowContent>
    </Section>
  );
}

interface FeatureProps {
  title: string;
  detail?: string;
  children: ReactNode;
}

function Feature({ children, ...words }: FeatureProps): ReactNode {
  return (
    <View>
      <RowContent {...words} />
      <View style={styles.samples}>{children}</View>
    </View>
  );
}

function Faces({ appearances }: { appearances: Partial<Appearance>[] }): ReactNode {
  const [rowWidth, setRowWidth] = useState(0);
  const width = Math.floor((rowWidth - (COLUMNS - 1) * SPACE.s) / COLUMNS);
  const size = { width, height: Math.round(width * 0.56) };

  return (
    <View style={styles.faces} onLayout={(event) => setRowWidth(event.nativeEvent.layout.width)}>
      {rowWidth > 0 &&
        appearances.map((appearance, index) => (
          <FaceCard key={index} appearance={{ ...DEFAULT_APPEARANCE, ...appearance }} {...size} />
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  samples: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: SPACE.s,
    paddingHorizontal: SPACE.l,
    paddingBottom: SPACE.l,
  },
  faces: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    rowGap: SPACE.s,
  },
  bar: { flex: 1 },
});
