import { execFileSync } from 'node:child_process';

/** Runs Expo's command line with no network and no questions. A failure carries its output. */
export function runExpo(args: string[]): void {
  const settings = {
    CI: '1',
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
    NODE_ENV: 'production',
    BACKEND_URL: 'https://timer.example',
  } as const;
  execFileSync('npx', ['expo', ...args], { env: { ...process.env, ...settings }, stdio: 'pipe' });
}
