import { mkdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { brotliCompressSync, constants, gzipSync } from 'node:zlib';

import { build, type Metafile } from 'esbuild';

import { linguiPlugin } from './lingui-plugin';

const VIEWER_DIR = path.join(__dirname, '../viewer');

/** Writes `index.html`, and under `assets/` the files that it needs, named by their content. */
export async function buildViewer(outDir: string): Promise<void> {
  const assetsDir = path.resolve(outDir, 'assets');
  const { outputFiles, metafile } = await build({
    absWorkingDir: VIEWER_DIR,
    entryPoints: ['main.ts', 'style.css', 'icon.svg'],
    outdir: assetsDir,
    publicPath: '/assets',
    entryNames: '[name]-[hash]',
    loader: { '.svg': 'copy', '.wav': 'file' },
    plugins: [linguiPlugin],
    target: ['chrome100', 'firefox100', 'safari15.4'],
    format: 'esm',
    charset: 'utf8',
    bundle: true,
    splitting: true,
    minify: true,
    metafile: true,
    write: false,
  });
  const page = await readFile(path.join(VIEWER_DIR, 'index.html'), 'utf8');

  await mkdir(assetsDir, { recursive: true });
  await Promise.all(outputFiles.map((file) => writeWithTwins(file.path, file.contents)));
  await writeWithTwins(path.join(outDir, 'index.html'), linkBuiltFiles(page, metafile));
}

/** The page names its sources, such as `./main.ts`. Each gives way to the file built from it. */
function linkBuiltFiles(page: string, { outputs }: Metafile): string {
  return page.replaceAll(/"\.\/(.+?)"/g, (_, source: string) => {
    const built = Object.keys(outputs).find((file) => outputs[file]?.entryPoint === source);
    if (!built) throw new Error(`index.html names ${source}, which is not an entry point`);
    return `"/assets/${path.basename(built)}"`;
  });
}

/** The server sends a compressed twin as it is, so it compresses nothing itself. */
async function writeWithTwins(file: string, contents: string | Uint8Array): Promise<void> {
  await writeFile(file, contents);
  await writeFile(`${file}.br`, brotliCompressSync(contents));
  await writeFile(`${file}.gz`, gzipSync(contents, { level: constants.Z_BEST_COMPRESSION }));
}
