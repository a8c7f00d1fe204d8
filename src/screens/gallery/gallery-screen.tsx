import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useLoadTimers } from '@/hooks/use-load-timers';
import { Page } from '@/ui/page';
import { Section } from '@/ui/section';
import { Text } from '@/ui/text';
import { SPACE } from '@/ui/theme';

import { GALLERY } from './gallery';
import { TemplateRow } from './template-row';

export function GalleryScreen(): ReactNode {
  const { t } = useLingui();
  // "Use" needs the names of the saved timers, to number a second copy.
  useLoadTimers();
  return (
    <Page title={t`Gallery`}>
      <Text variant="caption" tone="secondary" style={styles.hint}>
        {t`Tap a timer to run it as it is. “Use” puts your own copy in My timers.`}
      </Text>
      {GALLERY.map(({ title, templates }) => (
        <Section key={title.id} title={t(title)}>
          {templates.map((template) => (
            <TemplateRow key={template.id} template={template} />
          ))}
        </Section>
      ))}
    </Page>
  );
}

const styles = StyleSheet.create({
  hint: { paddingHorizontal: SPACE.l },
});
