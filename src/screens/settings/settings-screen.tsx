import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';

import type { Locale } from '@/core/locale';
import { ICON_IDS } from '@/core/settings';
import { useLocale } from '@/state/locale';
import { useIsPaid } from '@/state/purchase';
import { IconPicture } from '@/ui/icon-picture';
import { RowContent } from '@/ui/row';
import { Section } from '@/ui/section';
import { ICON_NAMES } from '@/words/appearance-names';

import { AlertSections } from './alert-sections';
import { ColorSections } from './color-sections';
import { DisplaySections } from './display-sections';
import { EndSection } from './end-section';
import { PicturePicker, THUMBNAIL } from './picture-picker';
import { PreviewedPage } from './previewed-page';
import { GetProSection, PurchaseSections } from './pro-sections';
import { SettingSwitch } from './setting-switch';
import { StyleSection } from './style-section';

/** Each in its own language, so they are never translated. */
const LANGUAGE_NAMES: Record<Locale, string> = {
  en: 'English',
  es: 'Español',
  'es-419': 'Español (Latinoamérica)',
  de: 'Deutsch',
  fr: 'Français',
  'zh-Hans': '简体中文',
};

export function SettingsScreen(): ReactNode {
  const { t } = useLingui();
  const isPaid = useIsPaid();
  const language = LANGUAGE_NAMES[useLocale()];

  return (
    <PreviewedPage title={t`Settings`}>
      {!isPaid && <GetProSection />}
      <StyleSection />
      <ColorSections />
      <EndSection />
      <AlertSections />
      <Section title={t`Pomodoro`}>
        <SettingSwitch
          setting="pomodoroWaitsForTap"
          title={t`Wait for a tap`}
          detail={t`After each phase, the next one starts only when you tap.`}
        />
      </Section>
      <DisplaySections />
      <Section title={t`App icon`}>
        <PicturePicker
          setting="iconId"
          options={ICON_IDS}
          names={ICON_NAMES}
          renderPicture={(iconId) => <IconPicture iconId={iconId} size={THUMBNAIL.height} />}
        />
      </Section>
      <Section>
        <RowContent title={t`Language`} detail={t`Follows the system: ${language}`} />
      </Section>
      <PurchaseSections />
    </PreviewedPage>
  );
}
