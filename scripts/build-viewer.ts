import { mkdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { brotliCompressSync, constants, gzipSync } from 'node:zlib';

import { build, type OutputFile, type Plugin } from 'esbuild';
import { minify } from 'terser';

import { linguiPlugin } from './lingui-plugin';

const VIEWER_DIR = path.join(__dirname, '../viewer');
const LINKED_FROM_PAGE = ['./main.ts', './style.css', './icon.svg'];
const ASSETS_URL = '/assets';

/** Writes `index.html`, and under `assets/` the files that it needs, named by their content. */
export async function buildViewer(outDir: string): Promise<void> {
  const assetsDir = path.resolve(outDir, 'assets');
  await mkdir(assetsDir, { recursive: true });

  let page = await readFile(path.join(VIEWER_DIR, 'index.html'), 'utf8');
  for (const source of LINKED_FROM_PAGE) {
    page = page.replace(source, await bundle(source, VIEWER_DIR, assetsDir));
  }
  await writeWithTwins(path.join(outDir, 'index.html'), page);
}

/** Writes a source and all that it imports as one file, and gives that file's address. */
async function bundle(source: string, fromDir: string, assetsDir: string): Promise<string> {
  const { outputFiles, metafile } = await build({
    entryPoints: [source],
    absWorkingDir: fromDir,
    outdir: assetsDir,
    publicPath: ASSETS_URL,
    entryNames: '[name]-[hash]',
    loader: { '.svg': 'copy', '.wav': 'file' },
    plugins: [linguiPlugin, bundlePerDynamicImport(assetsDir)],
    target: 'es2021',
    format: 'esm',
    charset: 'utf8',
    bundle: true,
    minify: true,
    metafile: true,
    write: false,
  });
  for (const file of outputFiles) await writeWithTwins(file.path, await shrink(file));

  const [built] = Object.entries(metafile.outputs).find(([, output]) => output.entryPoint) ?? [];
  if (!built) throw new Error(`Nothing was built from ${source}`);
  return `${ASSETS_URL}/${path.basename(built)}`;
}

/**
 * esbuild's own splitting would scatter what the first digit needs over several files, which
 * compress worse and cost another round trip. Here each bundle has its own copy of a module that
 * two of them import, so modules must share state through arguments.
 */
function bundlePerDynamicImport(assetsDir: string): Plugin {
  return {
    name: 'bundle-per-dynamic-import',
    setup(build) {
      build.onResolve({ filter: /./ }, async ({ kind, path: source, resolveDir }) =>
        kind === 'dynamic-import'
          ? { path: await bundle(source, resolveDir, assetsDir), external: true }
          : undefined,
      );
    },
  };
}

/** Terser is slow, but takes another twentieth off the script that the first digit waits for. */
async function shrink(file: OutputFile): Promise<string | Uint8Array> {
  if (!path.basename(file.path).startsWith('main-')) return file.contents;
  const { code } = await minify(file.text, { module: true, compress: { passes: 2 } });
  if (!code) throw new Error(`Terser gave no code for ${file.path}`);
  return code;
}

/** The server sends a compressed twin as it is, so it compresses nothing itself. */
async function writeWithTwins(file: string, contents: string | Uint8Array): Promise<void> {
  await writeFile(file, contents);
  await writeFile(`${file}.br`, brotliCompressSync(contents));
  await writeFile(`${file}.gz`, gzipSync(contents, { level: constants.Z_BEST_COMPRESSION }));
}
