import { useLingui } from '@lingui/react/macro';
import { useStore } from '@nanostores/react';
import type { ReactNode } from 'react';

import type { Locale } from '@/core/locale';
import { ICON_IDS } from '@/core/settings';
import { useApp } from '@/state/use-app';
import { RowContent } from '@/ui/row';
import { Section } from '@/ui/section';

import { AlertSections } from './alert-sections';
import { ColorSections } from './color-sections';
import { DisplaySections } from './display-sections';
import { EndSection } from './end-section';
import { IconPicture } from './icon-picture';
import { ICON_NAMES } from './names';
import { PicturePicker, THUMBNAIL } from './picture-picker';
import { PreviewedPage } from './previewed-page';
import { PurchaseSections, TrialSection } from './pro-sections';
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
  const { state } = useApp();
  const { t } = useLingui();
  const { purchased } = useStore(state.$purchase);
  const language = LANGUAGE_NAMES[useStore(state.$locale)];

  return (
    <PreviewedPage title={t`Settings`}>
      {!purchased && <TrialSection />}
      <StyleSection />
      <ColorSections />
      <EndSection />
      <AlertSections />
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
