import { useLingui } from '@lingui/react/macro';
import Check from 'lucide-react-native/icons/check';
import Copy from 'lucide-react-native/icons/copy';
import Share from 'lucide-react-native/icons/share';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { formatUnlockCode, type PurchaseToken } from '@/core/unlock-code';
import { attempt } from '@/state/errors';
import { useApp } from '@/state/use-app';

import { Row } from './row';
import { Section } from './section';
import { Text } from './text';
import { SPACE } from './theme';

export function UnlockCode({ token }: { token: PurchaseToken }): ReactNode {
  const app = useApp();
  const { services } = app;
  const { t } = useLingui();
  const [isCopied, setIsCopied] = useState(false);
  const code = formatUnlockCode(token);

  async function copy(): Promise<void> {
    await services.sharing.copy(code);
    setIsCopied(true);
  }

  return (
    <Section
      title={t`Your unlock code`}
      footer={t`Keep it somewhere safe. It unlocks Pro on a new phone and in the desktop edition.`}
    >
      <Text selectable variant="headline" aria-label={spelledOut(code)} style={styles.code}>
        {code}
      </Text>
      <Row
        icon={Share}
        tone="accent"
        title={t`Save code`}
        onPress={() => attempt(app, 'systemAction', () => services.sharing.share(code))}
      />
      <Row
        icon={isCopied ? Check : Copy}
        tone="accent"
        title={isCopied ? t`Copied` : t`Copy code`}
        onPress={() => attempt(app, 'systemAction', copy)}
      />
    </Section>
  );
}

/** A screen reader would try to pronounce each group as a word. */
function spelledOut(code: string): string {
  const groups = code.split('-');
  return groups.map((group) => [...group].join(' ')).join(', ');
}

const styles = StyleSheet.create({
  code: {
    paddingHorizontal: SPACE.s,
    paddingVertical: SPACE.xl,
    textAlign: 'center',
    letterSpacing: 0.5,
  },
});
