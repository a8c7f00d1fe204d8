import { useLingui } from '@lingui/react/macro';
import { type ReactNode, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { singleTimer } from '@/core/modes';
import { readingAt } from '@/core/reading';
import { type Routine, shownTotalSec } from '@/core/routine';
import { useSettings } from '@/state/settings';
import { FaceCard } from '@/ui/face-card';
import { durationInWords } from '@/words/durations';

const MAX_HEIGHT = 150;
/** On a short screen, this leaves room for the first blocks. */
const MAX_HEIGHT_FRACTION = 0.2;

/** How long a routine takes, on a face in the person's own style. */
export function TotalFace({ routine }: { routine: Routine }): ReactNode {
  const { t, i18n } = useLingui();
  const settings = useSettings();
  const [width, setWidth] = useState(0);
  const height = Math.min(MAX_HEIGHT, MAX_HEIGHT_FRACTION * useWindowDimensions().height);
  const totalSec = shownTotalSec(routine);
  const duration = durationInWords(totalSec, i18n);
  const reading = readingAt(singleTimer(totalSec), 0);

  return (
    <View
      accessible
      role="img"
      aria-label={t`${duration} in total`}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      style={{ height }}
    >
      {width > 0 && (
        <FaceCard appearance={settings} reading={reading} width={width} height={height} />
      )}
    </View>
  );
}
