import { useLingui } from '@lingui/react/macro';
import { useStore } from '@nanostores/react';
import { router } from 'expo-router';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import type { ReactNode } from 'react';

import { useApp } from '@/state/use-app';
import { Row } from '@/ui/row';
import { Section } from '@/ui/section';
import { useTheme } from '@/ui/theme';
import { SOUND_NAMES } from '@/words/sound-names';

import { SettingSwitch } from './setting-switch';
import { useSettings } from './use-settings';

export function AlertSections(): ReactNode {
  const { t } = useLingui();
  const { settings } = useSettings();

  return (
    <>
      <Section title={t`Alerts`}>
        <Row
          title={t`Completion sound`}
          detail={t(SOUND_NAMES[settings.soundId])}
          opensScreen
          onPress={() => router.navigate('/settings/sound')}
        />
        <SettingSwitch setting="haptics" title={t`Haptics`} />
        <NotificationsRow />
      </Section>
      <Section title={t`When you can’t look`} footer={t`Both work while the app is in front.`}>
        <SettingSwitch setting="speakPhases" title={t`Spoken phase names`} />
        <SettingSwitch setting="countdownBeeps" title={t`3-2-1 beeps`} />
      </Section>
    </>
  );
}

function NotificationsRow(): ReactNode {
  const { state, services, chores } = useApp();
  const { t } = useLingui();
  const theme = useTheme();
  const isDenied = useStore(state.$notificationPermission) === 'denied';

  return (
    <Row
      title={isDenied ? t`Notifications off — open settings` : t`Notification settings`}
      detail={isDenied ? t`Timers stay silent while the app is in the background.` : undefined}
      tone={isDenied ? 'danger' : 'text'}
      onPress={() => chores.attempt('open', () => services.notifications.openSystemSettings())}
    >
      <ArrowUpRight size={18} color={theme.secondary} />
    </Row>
  );
}
