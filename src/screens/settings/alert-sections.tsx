import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import type { ReactNode } from 'react';

import { attempt } from '@/state/errors';
import { usePermissions } from '@/state/permissions';
import { useApp } from '@/state/use-app';
import { Row } from '@/ui/row';
import { Section } from '@/ui/section';
import { useTheme } from '@/ui/theme';
import { SOUND_NAMES } from '@/words/sound-names';

import { SettingSwitch } from './setting-switch';
import { useSettingControls } from './use-setting-controls';

export function AlertSections(): ReactNode {
  const { t } = useLingui();
  const { settings } = useSettingControls();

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
  const app = useApp();
  const { t } = useLingui();
  const theme = useTheme();
  const isDenied = usePermissions().notifications === 'denied';

  return (
    <Row
      title={isDenied ? t`Notifications off — open settings` : t`Notification settings`}
      detail={isDenied ? t`Timers stay silent while the app is in the background.` : undefined}
      tone={isDenied ? 'danger' : 'text'}
      onPress={() => attempt(app, 'open', () => app.services.notifications.openSystemSettings())}
    >
      <ArrowUpRight size={18} color={theme.secondary} />
    </Row>
  );
}
