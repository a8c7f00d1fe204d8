import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import Settings from 'lucide-react-native/icons/settings';
import Share from 'lucide-react-native/icons/share';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useRun } from '@/state/run';
import { IconButton } from '@/ui/icon-button';

export function MenuButtons({ color }: { color: string }): ReactNode {
  const { t } = useLingui();
  const { mode, progress } = useRun();
  const isRunning = progress.status === 'running';
  const canShare = mode !== 'stopwatch' && (isRunning || progress.status === 'paused');

  return (
    <>
      {!isRunning && (
        <IconButton
          label={t`Modes`}
          icon={Timer}
          color={color}
          onPress={() => router.navigate('/modes')}
        />
      )}
      {!isRunning && (
        <IconButton
          label={t`Settings`}
          icon={Settings}
          color={color}
          onPress={() => router.navigate('/settings')}
        />
      )}
      <View style={{ flex: 1 }} />
      {canShare && (
        <IconButton
          label={t`Share`}
          icon={Share}
          color={color}
          onPress={() => router.navigate('/share')}
        />
      )}
    </>
  );
}
