import type { Pen } from './glyphs';

/** Rows of `#` for lit and `.` for dark. */
export type Bitmap = string[];

/** Cuts a picture of characters, drawn side by side with a space between, into their bitmaps. */
export function cutSheet(characters: string, sheet: string): Record<string, Bitmap> {
  const rows = sheet
    .trim()
    .split('\n')
    .map((row) => row.split(' '));
  return Object.fromEntries(
    [...characters].map((character, index) => [character, rows.map((row) => row[index] ?? '')]),
  );
}

/** Draws each unbroken run of a bitmap's rows with one stroke of the pen. */
export function traceBitmap(bitmap: Bitmap = [], pen: Pen, across: number, down = across): string {
  const strokes = bitmap.flatMap((row, y) =>
    [...row.matchAll(/#+/g)].map((run) =>
      pen(run.index * across, y * down, run[0].length * across, down),
    ),
  );
  return strokes.join('');
}

export function columnCount(bitmap: Bitmap): number {
  return bitmap[0]?.length ?? 0;
}
