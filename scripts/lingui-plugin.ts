import { readFile } from 'node:fs/promises';

import { transformAsync } from '@babel/core';
import linguiMacro from '@lingui/babel-plugin-lingui-macro';
import type { Plugin } from 'esbuild';

/** Expands Lingui's macros, which exist only as a Babel plugin, and leaves the rest to esbuild. */
export const linguiPlugin: Plugin = {
  name: 'lingui-macro',
  setup(build) {
    build.onLoad({ filter: /\.ts$/ }, async ({ path }) => {
      const source = await readFile(path, 'utf8');
      if (!source.includes('@lingui/core/macro')) return undefined;

      const expanded = await transformAsync(source, {
        filename: path,
        configFile: false,
        parserOpts: { plugins: ['typescript'] },
        // The English text is in its catalogue already.
        plugins: [[linguiMacro, { stripMessageField: true }]],
      });
      if (!expanded?.code) throw new Error(`Babel gave no code for ${path}`);
      return { contents: expanded.code, loader: 'ts' };
    });
  },
};
