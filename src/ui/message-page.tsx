import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Page } from './page';
import { Text } from './text';
import { SPACE, useTheme } from './theme';

interface Props {
  title: string;
  icon: LucideIcon;
  heading: string;
  detail: string;
}

/** A page that only says why it has nothing to show. */
export function MessagePage({ title, icon: Icon, heading, detail }: Props): ReactNode {
  const theme = useTheme();
  return (
    <Page title={title}>
      <View style={styles.message}>
        <Icon size={48} strokeWidth={1.5} color={theme.secondary} />
        <Text role="heading" variant="title" style={styles.words}>
          {heading}
        </Text>
        <Text tone="secondary" style={styles.words}>
          {detail}
        </Text>
      </View>
    </Page>
  );
}

const styles = StyleSheet.create({
  message: { alignItems: 'center', gap: SPACE.m, padding: SPACE.l, marginTop: 2 * SPACE.xl },
  words: { textAlign: 'center' },
});
