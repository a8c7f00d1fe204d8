import { useLingui } from '@lingui/react/macro';
import Check from 'lucide-react-native/icons/check';
import Copy from 'lucide-react-native/icons/copy';
import Share from 'lucide-react-native/icons/share';
import { type ReactNode, useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';

import { linkFragment } from '@/core/link-writer';
import { attempt } from '@/state/errors';
import { useRun } from '@/state/run';
import { useSettings } from '@/state/settings';
import { markRunShared } from '@/state/shared-link';
import { useApp } from '@/state/use-app';
import { Button } from '@/ui/button';
import { Page } from '@/ui/page';
import { PageWithActions } from '@/ui/page-with-actions';
import { Section } from '@/ui/section';
import { Text } from '@/ui/text';
import { SPACE } from '@/ui/theme';

import { LinkCode } from './link-code';

export function ShareScreen(): ReactNode {
  const app = useApp();
  const { services } = app;
  const { t } = useLingui();
  const run = useRun();
  const settings = useSettings();
  const fragment = run.mode !== 'stopwatch' && linkFragment(run, settings, services.clock.now());

  // Showing the code is sharing, too.
  useEffect(() => markRunShared(app, run), [app, run]);

  if (!fragment) {
    return (
      <Page title={t`Share`}>
        <Text tone="secondary" style={styles.centred}>{t`Start a countdown to share it.`}</Text>
      </Page>
    );
  }

  const link = `${services.sharing.viewerUrl}/#${fragment}`;
  return (
    <PageWithActions title={t`Share`} actions={<LinkButtons link={link} />}>
      <LinkCode link={link} />
      <Section>
        <Text variant="caption" selectable numberOfLines={3} style={styles.link}>
          {link}
        </Text>
      </Section>
    </PageWithActions>
  );
}

function LinkButtons({ link }: { link: string }): ReactNode {
  const app = useApp();
  const { services } = app;
  const { t } = useLingui();
  const [copiedLink, setCopiedLink] = useState<string>();
  const isCopied = copiedLink === link;

  async function copy(): Promise<void> {
    await services.sharing.copy(link);
    setCopiedLink(link);
  }

  return (
    <>
      <Text
        variant="caption"
        tone="secondary"
        style={styles.centred}
      >{t`Pauses or changes after sharing need a new link.`}</Text>
      <Button
        icon={Share}
        label={t`Share link`}
        onPress={() => attempt(app, 'open', () => services.sharing.share(link))}
      />
      <Button
        variant="secondary"
        icon={isCopied ? Check : Copy}
        label={isCopied ? t`Copied` : t`Copy link`}
        onPress={() => attempt(app, 'open', copy)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  centred: { textAlign: 'center' },
  link: { margin: SPACE.l },
});
