/** The colours that the editor offers for a block. */
export const BLOCK_COLORS = {
  red: '#FF5A4E',
  orange: '#FF9F0A',
  yellow: '#FFD60A',
  green: '#34C759',
  blue: '#3D9BFF',
  purple: '#AF6BFF',
  pink: '#FF6FB5',
} as const;

export type BlockColor = keyof typeof BLOCK_COLORS;
