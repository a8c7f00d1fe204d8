import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { type Routine, shownTotalSec } from '@/core/routine';
import { formatTime } from '@/core/time';
import { durationInWords } from '@/words/durations';

import { Text } from './text';

interface Props {
  routine: Routine;
  variant: 'title' | 'body';
}

/** How long a routine takes, gaps included. */
export function RoutineTotal({ routine, variant }: Props): ReactNode {
  const { t, i18n } = useLingui();
  const totalSec = shownTotalSec(routine);
  const duration = durationInWords(totalSec, i18n);
  return (
    <Text variant={variant} aria-label={t`${duration} in total`} style={styles.digits}>
      {formatTime(totalSec)}
    </Text>
  );
}

const styles = StyleSheet.create({
  digits: { fontVariant: ['tabular-nums'] },
});
