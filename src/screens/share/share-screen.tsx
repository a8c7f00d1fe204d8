import { useLingui } from '@lingui/react/macro';
import { useStore } from '@nanostores/react';
import Check from 'lucide-react-native/icons/check';
import Copy from 'lucide-react-native/icons/copy';
import Share from 'lucide-react-native/icons/share';
import { type ReactNode, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { linkFragment } from '@/core/link-writer';
import { useApp } from '@/state/use-app';
import { Button } from '@/ui/button';
import { Page } from '@/ui/page';
import { Section } from '@/ui/section';
import { Text } from '@/ui/text';
import { SPACE } from '@/ui/theme';

import { LinkCode } from './link-code';

export function ShareScreen(): ReactNode {
  const { state, services } = useApp();
  const { t } = useLingui();
  const run = useStore(state.$run);
  const settings = useStore(state.$settings);
  const fragment = run.mode !== 'stopwatch' && linkFragment(run, settings, services.clock.now());

  return (
    <Page title={t`Share`}>
      {fragment ? (
        <SharedLink link={`${services.sharing.viewerUrl}/#${fragment}`} />
      ) : (
        <Text tone="secondary" style={styles.empty}>{t`Start a countdown to share it.`}</Text>
      )}
    </Page>
  );
}

function SharedLink({ link }: { link: string }): ReactNode {
  const { services, chores, run } = useApp();
  const { t } = useLingui();
  const [copiedLink, setCopiedLink] = useState<string>();
  const isCopied = copiedLink === link;

  // Showing the code is sharing, too.
  useEffect(() => run.noteShared(), [run, link]);

  async function copy(): Promise<void> {
    await services.sharing.copy(link);
    setCopiedLink(link);
  }

  return (
    <>
      <LinkCode link={link} />
      <Section footer={t`Pauses or changes after sharing need a new link.`}>
        <Text variant="caption" selectable numberOfLines={3} style={styles.link}>
          {link}
        </Text>
      </Section>
      <View style={styles.buttons}>
        <Button
          icon={Share}
          label={t`Share link`}
          onPress={() => chores.attempt('open', () => services.sharing.share(link))}
        />
        <Button
          variant="secondary"
          icon={isCopied ? Check : Copy}
          label={isCopied ? t`Copied` : t`Copy link`}
          onPress={() => chores.attempt('open', copy)}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  empty: { textAlign: 'center' },
  link: { margin: SPACE.l },
  buttons: { gap: SPACE.m },
});
