import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import type { ReactNode } from 'react';

import { attempt } from '@/state/errors';
import { canAlert, type Permissions, usePermissions } from '@/state/permissions';
import { useSettings } from '@/state/settings';
import { useApp } from '@/state/use-app';
import { Row } from '@/ui/row';
import { Section } from '@/ui/section';
import { useTheme } from '@/ui/theme';
import { SOUND_NAMES } from '@/words/sound-names';

import { SettingSwitch } from './setting-switch';

export function AlertSections(): ReactNode {
  const { t } = useLingui();
  const settings = useSettings();
  const permissions = usePermissions();

  return (
    <>
      <Section title={t`Alerts`}>
        <Row
          title={t`Completion sound`}
          detail={t(SOUND_NAMES[settings.soundId])}
          opensScreen
          onPress={() => router.navigate('/settings/sound')}
        />
        <SettingSwitch
          setting="ringUntilStopped"
          title={t`Ring until stopped`}
          detail={t(describeRinging(permissions))}
        />
        <SettingSwitch setting="haptics" title={t`Haptics`} />
        <PermissionRow />
      </Section>
      <Section title={t`When you can’t look`} footer={t`Both work while the app is in front.`}>
        <SettingSwitch setting="speakPhases" title={t`Spoken phase names`} />
        <SettingSwitch setting="countdownBeeps" title={t`3-2-1 beeps`} />
      </Section>
    </>
  );
}

function describeRinging({ alarms, notifications }: Permissions): MessageDescriptor {
  if (alarms === 'granted' || alarms === 'askable') {
    return msg`In the app, it rings for up to two minutes. In the background, it rings like an alarm clock.`;
  }
  if (notifications === 'denied') {
    return msg`In the app, it rings for up to two minutes. In the background it stays silent, because notifications are off.`;
  }
  return alarms === 'denied'
    ? msg`In the app, it rings for up to two minutes. In the background you get only a notification, because alarms are off.`
    : msg`In the app, it rings for up to two minutes. In the background you get only a notification, because this phone doesn’t let apps set alarms.`;
}

/** Names the most serious permission that is missing, and leads to the system's page for it. */
function PermissionRow(): ReactNode {
  const { notifications: system } = useApp().services;
  const { t } = useLingui();
  const { ringUntilStopped } = useSettings();
  const permissions = usePermissions();

  if (permissions.notifications === 'denied') {
    return (
      <SystemSettingsRow
        title={t`Notifications off — open settings`}
        problem={
          canAlert(permissions, ringUntilStopped)
            ? t`Only the finish rings while the app is in the background.`
            : t`Timers stay silent while the app is in the background.`
        }
        open={system.openSystemSettings}
      />
    );
  }
  if (!permissions.canScheduleExactly) {
    return (
      <SystemSettingsRow
        title={t`Alarms & reminders off — open settings`}
        problem={t`Timers may ring late while the app is in the background.`}
        open={system.openExactAlarmSettings}
      />
    );
  }
  if (ringUntilStopped && permissions.alarms === 'denied') {
    return (
      <SystemSettingsRow
        title={t`Alarms off — open settings`}
        problem={t`The finish sounds only once while the app is in the background.`}
        open={system.openSystemSettings}
      />
    );
  }
  return <SystemSettingsRow title={t`Notification settings`} open={system.openSystemSettings} />;
}

interface SystemSettingsRowProps {
  title: string;
  problem?: string;
  open: () => Promise<void>;
}

function SystemSettingsRow({ title, problem, open }: SystemSettingsRowProps): ReactNode {
  const app = useApp();
  const theme = useTheme();
  return (
    <Row
      title={title}
      detail={problem}
      tone={problem ? 'danger' : 'text'}
      onPress={() => attempt(app, 'systemAction', open)}
    >
      <ArrowUpRight size={18} color={theme.secondary} />
    </Row>
  );
}
