import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import * as z from 'zod/mini';

import { runExpo } from './run-expo';

export const PLATFORMS = ['ios', 'android'] as const;

const OUT_DIR = 'dist/release';
const sourceMapSchema = z.object({
  sections: z.array(z.object({ map: z.object({ sources: z.array(z.string()) }) })),
});

/** Bundles the release entry for both phones, as JavaScript and not yet Hermes bytecode. */
export function exportReleaseBundles(): void {
  runExpo(['export', '--output-dir', OUT_DIR, '--source-maps', '--no-bytecode']);
}

export function readReleaseBundle(platform: (typeof PLATFORMS)[number]): {
  code: string;
  sources: string[];
} {
  const folder = path.join(OUT_DIR, '_expo/static/js', platform);
  const name = readdirSync(folder).find((file) => file.endsWith('.js'));
  if (!name) throw new Error(`There is no bundle in ${folder}`);

  const file = path.join(folder, name);
  const { sections } = sourceMapSchema.parse(JSON.parse(readFileSync(`${file}.map`, 'utf8')));
  return { code: readFileSync(file, 'utf8'), sources: sections.flatMap(({ map }) => map.sources) };
}
