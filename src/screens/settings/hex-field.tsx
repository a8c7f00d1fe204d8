import { useLingui } from '@lingui/react/macro';
import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';

import type { HexColor } from '@/core/appearance';
import { parseHexColor } from '@/faces/hex-color';
import { TextField } from '@/ui/text-field';

interface Props {
  /** Shown while nothing is typed. */
  color: HexColor;
  typed: string | undefined;
  onType: (text: string) => void;
  onPick: (color: HexColor) => void;
}

/** Picks the colour only when typing ends, since `FFB` is a colour on the way to `FFB0G0`. */
export function HexField({ color, typed, onType, onPick }: Props): ReactNode {
  const { t } = useLingui();
  const [refusedText, setRefusedText] = useState<string>();
  const isRefused = typed !== undefined && typed === refusedText;

  function finishTyping(): void {
    if (typed === undefined) return;
    const typedColor = parseHexColor(typed);
    if (typedColor) onPick(typedColor);
    else setRefusedText(typed);
  }

  // A field gets no blur event when its screen is closed with the keyboard still open.
  const finishOnClose = useEffectEvent(finishTyping);
  useEffect(() => () => finishOnClose(), []);

  return (
    <TextField
      label={t`Hex code`}
      value={typed ?? color}
      error={isRefused ? t`Use 3 or 6 of the characters 0–9 and A–F, like FFB000.` : undefined}
      onChangeText={onType}
      onBlur={finishTyping}
      autoCapitalize="characters"
      autoComplete="off"
      autoCorrect={false}
      keyboardType="ascii-capable"
      returnKeyType="done"
      selectTextOnFocus
    />
  );
}
