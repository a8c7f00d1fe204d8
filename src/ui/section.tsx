import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from './text';
import { RADIUS, SPACE, useTheme } from './theme';

interface Props {
  title?: string;
  footer?: string;
  children: ReactNode;
}

/** One group of a grouped list, with a hairline between its children. */
export function Section({ title, footer, children }: Props): ReactNode {
  const theme = useTheme();
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View style={styles.section}>
      {title && (
        <Text role="heading" variant="caption" tone="secondary" style={styles.title}>
          {title}
        </Text>
      )}
      <View style={[styles.card, { backgroundColor: theme.card }]}>
        {rows.map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <View style={[styles.hairline, { backgroundColor: theme.separator }]} />}
            {row}
          </Fragment>
        ))}
      </View>
      {footer && (
        <Text variant="caption" tone="secondary" style={styles.footer}>
          {footer}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACE.s },
  title: { paddingHorizontal: SPACE.l, fontWeight: '600' },
  card: { borderRadius: RADIUS, overflow: 'hidden' },
  hairline: { height: StyleSheet.hairlineWidth, marginLeft: SPACE.l },
  footer: { paddingHorizontal: SPACE.l },
});
