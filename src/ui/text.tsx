import type { ReactNode } from 'react';
import { Text as NativeText, StyleSheet, type TextProps } from 'react-native';

import { MAX_FONT_SCALE } from '@/hooks/use-font-scale';

import { useTheme } from './theme';

interface Props extends TextProps {
  variant?: keyof typeof variants;
  tone?: 'text' | 'secondary' | 'accent' | 'onAccent' | 'danger';
}

export function Text({ variant = 'body', tone = 'text', style, ...rest }: Props): ReactNode {
  const theme = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      android_hyphenationFrequency="normal"
      style={[variants[variant], { color: theme[tone] }, style]}
      {...rest}
    />
  );
}

const variants = StyleSheet.create({
  title: { fontSize: 26, fontWeight: '700' },
  headline: { fontSize: 17, fontWeight: '600' },
  body: { fontSize: 17 },
  caption: { fontSize: 13 },
});
