import { useLingui } from '@lingui/react/macro';
import Check from 'lucide-react-native/icons/check';
import Copy from 'lucide-react-native/icons/copy';
import Share from 'lucide-react-native/icons/share';
import { type ReactNode, useEffect, useEffectEvent, useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';

import { attempt, dismissError } from '@/state/errors';
import { useApp } from '@/state/use-app';
import { Button } from '@/ui/button';
import { PageWithActions } from '@/ui/page-with-actions';
import { Section } from '@/ui/section';
import { Text } from '@/ui/text';
import { SPACE } from '@/ui/theme';

import { qrCode } from './qr-code';
import { QrCodeCard } from './qr-code-card';

interface Props {
  title: string;
  /** The part of the link after `#`. */
  fragment: string;
  note: string;
  /** Called when the link has been copied, sent or shown as a QR code. */
  onShared?: () => void;
}

/** Shows a link with its QR code, and the buttons that send and copy it. */
export function LinkPage({ title, fragment, note, onShared }: Props): ReactNode {
  const app = useApp();
  const { sharing } = app.services;
  const { t } = useLingui();
  const link = `${sharing.viewerUrl}/#${fragment}`;
  const code = useMemo(() => qrCode(link), [link]);
  const [copiedLink, setCopiedLink] = useState<string>();
  const isCopied = copiedLink === link;

  const onCodeShown = useEffectEvent(() => onShared?.());
  useEffect(() => {
    if (code) onCodeShown();
  }, [code]);

  // "That didn't work" would make no sense on the screen beneath.
  useEffect(() => () => dismissError(app, 'systemAction'), [app]);

  async function send(): Promise<void> {
    if (await sharing.share(link)) onShared?.();
  }

  async function copy(): Promise<void> {
    await sharing.copy(link);
    setCopiedLink(link);
    onShared?.();
  }

  const buttons = (
    <>
      <Button
        icon={Share}
        label={t`Share link`}
        onPress={() => attempt(app, 'systemAction', send)}
      />
      <Button
        variant="secondary"
        icon={isCopied ? Check : Copy}
        label={isCopied ? t`Copied` : t`Copy link`}
        onPress={() => attempt(app, 'systemAction', copy)}
      />
    </>
  );

  return (
    <PageWithActions title={title} actions={buttons}>
      {code ? (
        <QrCodeCard code={code} />
      ) : (
        <Text tone="secondary" style={styles.tooLong}>
          {t`This link is too long for a QR code. Share or copy it instead.`}
        </Text>
      )}
      <Section footer={note}>
        <Text numberOfLines={1} style={styles.link}>
          {link}
        </Text>
      </Section>
    </PageWithActions>
  );
}

const styles = StyleSheet.create({
  tooLong: { textAlign: 'center' },
  link: { margin: SPACE.l },
});
