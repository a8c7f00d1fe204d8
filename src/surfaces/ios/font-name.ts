import type { StyleChoice } from '@/core/appearance';

export type FontLayer = 'lit' | 'unlit';

/** A font's PostScript name, which is also the name of its file. */
export function fontName({ styleId, dotWeight, dotShape }: StyleChoice, layer: FontLayer): string {
  const face = styleId === 'dotMatrix' ? `${styleId}-${dotShape}${dotWeight}` : styleId;
  return `${face}-${layer}`;
}

/** For very small surfaces, where Dot Matrix has fewer and larger dots. */
export function smallFontName(choice: StyleChoice): string {
  const { styleId, dotShape } = choice;
  return styleId === 'dotMatrix' ? `${styleId}-${dotShape}-small` : fontName(choice, 'lit');
}
