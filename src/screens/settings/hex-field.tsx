import { useLingui } from '@lingui/react/macro';
import { type ReactNode, useState } from 'react';

import type { HexColor } from '@/core/appearance';
import { parseHexColor } from '@/faces/hex-color';
import { TextField } from '@/ui/text-field';

interface Props {
  /** Shown while nothing is typed. */
  color: HexColor;
  custom: HexColor | undefined;
  onChange: (custom: HexColor | undefined) => void;
}

interface Typing {
  text: string;
  /** The custom colour from before, which holds while the text is no colour. */
  before: HexColor | undefined;
  isRefused?: boolean;
}

/** Applies a colour as it is typed. */
export function HexField({ color, custom, onChange }: Props): ReactNode {
  const { t } = useLingui();
  const [typing, setTyping] = useState<Typing>();

  const wasChangedElsewhere = typing && colorOf(typing) !== custom;
  if (wasChangedElsewhere) setTyping(undefined);

  function type(text: string): void {
    const next = { text, before: typing ? typing.before : custom };
    setTyping(next);
    if (colorOf(next) !== custom) onChange(colorOf(next));
  }

  function finish(): void {
    setTyping(typing && !parseHexColor(typing.text) ? { ...typing, isRefused: true } : undefined);
  }

  return (
    <TextField
      label={t`Hex code`}
      value={typing?.text ?? color}
      error={
        typing?.isRefused ? t`Use 3 or 6 of the characters 0–9 and A–F, like FFB000.` : undefined
      }
      onChangeText={type}
      onBlur={finish}
      autoCapitalize="characters"
      autoComplete="off"
      autoCorrect={false}
      keyboardType="ascii-capable"
      returnKeyType="done"
      selectTextOnFocus
    />
  );
}

function colorOf({ text, before }: Typing): HexColor | undefined {
  return parseHexColor(text) ?? before;
}
