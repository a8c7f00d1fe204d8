import type { Appearance } from '@/core/appearance';

export type FontChoice = Pick<Appearance, 'styleId' | 'dotWeight' | 'dotShape'>;
export type FontLayer = 'lit' | 'unlit';

/** A font's PostScript name, which is also the name of its file. */
export function fontName({ styleId, dotWeight, dotShape }: FontChoice, layer: FontLayer): string {
  const face = styleId === 'dotMatrix' ? `${styleId}-${dotShape}${dotWeight}` : styleId;
  return `${face}-${layer}`;
}
