import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';

const ROOT = join(__dirname, '../../..');

export interface ServerProcess {
  url: string;
  /** All that it has printed so far. */
  output(): string;
  /** Sends SIGTERM, and returns the exit code. */
  stop(): Promise<number | null>;
}

/** Runs `build:server` into a new folder outside the project, where no `node_modules` can help it. */
export async function buildServerElsewhere(): Promise<string> {
  const dir = await mkdtemp(join(tmpdir(), 'server-'));
  const args = ['--import=tsx', 'scripts/build-server.ts', dir];
  await promisify(execFile)(process.execPath, args, { cwd: ROOT });
  return dir;
}

/** Runs the command on a free port. Rejects with its output if it ends without listening. */
export async function startServerProcess(
  args: string[],
  environment: Record<string, string>,
  cwd = ROOT,
  command = process.execPath,
): Promise<ServerProcess> {
  const env = { ...process.env, HOST: '127.0.0.1', PORT: '0', ...environment };
  const child = spawn(command, args, { cwd, env });
  const closed = once(child, 'close');
  let output = '';

  const port = await new Promise<string>((resolve, reject) => {
    function read(chunk: Buffer): void {
      output += chunk;
      const announced = /Listening on port (\d+)/.exec(output)?.[1];
      if (announced) resolve(announced);
    }
    child.stdout.on('data', read);
    child.stderr.on('data', read);
    child.on('close', (code) => reject(new Error(`Exit code ${code}: ${output}`)));
  });

  return {
    url: `http://127.0.0.1:${port}`,
    output: () => output,
    async stop() {
      child.kill('SIGTERM');
      await closed;
      return child.exitCode;
    },
  };
}
