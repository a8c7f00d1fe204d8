import { mkdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { brotliCompressSync, constants, gzipSync } from 'node:zlib';

import { build } from 'esbuild';

import { linguiPlugin } from './lingui-plugin';

const VIEWER_DIR = path.join(__dirname, '../viewer');
const ASSETS_URL = '/assets';

/** Writes `index.html`, and under `assets/` the files that it needs, named by their content. */
export async function buildViewer(outDir: string): Promise<void> {
  const assetsDir = path.resolve(outDir, 'assets');
  const { outputFiles, metafile } = await build({
    entryPoints: ['main.ts', 'style.css', 'icon.svg'],
    absWorkingDir: VIEWER_DIR,
    outdir: assetsDir,
    publicPath: ASSETS_URL,
    entryNames: '[name]-[hash]',
    loader: { '.svg': 'copy', '.wav': 'file' },
    plugins: [linguiPlugin],
    target: 'es2022',
    format: 'esm',
    charset: 'utf8',
    bundle: true,
    minify: true,
    metafile: true,
    write: false,
  });

  let page = await readFile(path.join(VIEWER_DIR, 'index.html'), 'utf8');
  for (const [built, { entryPoint }] of Object.entries(metafile.outputs)) {
    if (entryPoint) page = page.replace(`./${entryPoint}`, `${ASSETS_URL}/${path.basename(built)}`);
  }

  await mkdir(assetsDir, { recursive: true });
  await writeCompressed(path.join(outDir, 'index.html'), page);
  for (const file of outputFiles) {
    // Sounds hardly compress, and browsers ask for them in ranges of their plain bytes.
    const write = file.path.endsWith('.wav') ? writeFile : writeCompressed;
    await write(file.path, file.contents);
  }
}

/** Writes a file with its Brotli and gzip copies, so that the server compresses nothing itself. */
async function writeCompressed(file: string, contents: string | Uint8Array): Promise<void> {
  await writeFile(file, contents);
  await writeFile(`${file}.br`, brotliCompressSync(contents));
  await writeFile(`${file}.gz`, gzipSync(contents, { level: constants.Z_BEST_COMPRESSION }));
}
