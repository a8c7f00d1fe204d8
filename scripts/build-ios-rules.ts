import path from 'node:path';

import { build } from 'esbuild';

import { linguiPlugin } from './lingui-plugin';

/** The timer's rules as one script, which defines the global `TimerRules`. */
export async function buildIosRules(): Promise<string> {
  const { outputFiles } = await build({
    entryPoints: [path.join(__dirname, '../src/surfaces/ios/rules-script.ts')],
    globalName: 'TimerRules',
    plugins: [linguiPlugin],
    target: 'ios18',
    format: 'iife',
    bundle: true,
    minify: true,
    write: false,
  });
  return outputFiles.map((file) => file.text).join('');
}

// The config plugin, which can't import TypeScript, runs this file and keeps what it prints.
if (require.main === module) void buildIosRules().then((script) => process.stdout.write(script));
